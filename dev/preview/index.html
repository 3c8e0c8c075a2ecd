<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Waywell preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame/frame.css" />
  </head>
  <body>
    <main>
      <div id="device">
        <iframe title="Waywell"></iframe>
        <div id="camera-cutout"></div>
        <div id="home-indicator"></div>
      </div>
    </main>
    <form>
      <h1>Waywell preview</h1>
      <label>
        Device
        <select name="device">
          <option value="phone">Phone, 390 × 844</option>
          <option value="smallPhone">Small phone, 320 × 568</option>
          <option value="landscapePhone">Phone in landscape, 844 × 390</option>
          <option value="tablet">Tablet, 820 × 1180</option>
          <option value="landscapeTablet">Tablet in landscape, 1180 × 820</option>
        </select>
      </label>
      <label>
        Text size
        <select name="fontScale">
          <option value="1">100%</option>
          <option value="1.3">130%</option>
          <option value="1.6">160%</option>
          <option value="2">200%</option>
        </select>
      </label>
      <label>
        Appearance
        <select name="colorScheme">
          <option value="light">Light</option>
          <option value="dark">Dark</option>
        </select>
      </label>
      <label>
        Location
        <select name="location">
          <option value="allowed">Allowed</option>
          <option value="approximate">Approximate</option>
          <option value="denied">Denied</option>
          <option value="blocked">Denied for good</option>
          <option value="disabled">Switched off</option>
          <option value="unavailable">No signal</option>
        </select>
      </label>
      <label>
        Position (latitude, longitude)
        <input
          name="position"
          list="positions"
          value="51.4545,-2.5879"
          pattern="-?[\d.]+, ?-?[\d.]+"
          required />
      </label>
      <datalist id="positions">
        <option value="51.4545,-2.5879">Bristol</option>
        <option value="45.7640,4.8357">Lyon</option>
        <option value="60.1699,24.9384">Helsinki</option>
        <option value="42.6977,23.3219">Sofia</option>
      </datalist>
      <label class="inline">
        <input type="checkbox" name="offline" value="true" />
        Offline
      </label>
      <fieldset>
        <legend>Tilt the device</legend>
        <button type="button" data-rotation="-15,0">Left</button>
        <button type="button" data-rotation="15,0">Right</button>
        <button type="button" data-rotation="0,10">Up</button>
        <button type="button" data-rotation="0,-10">Down</button>
      </fieldset>
      <fieldset>
        <legend>App</legend>
        <button type="button" id="restart">Restart</button>
        <button type="button" id="reinstall">Reinstall</button>
      </fieldset>
      <h2>Last sent to the device</h2>
      <dl id="calls"></dl>
    </form>
    <script type="module" src="./frame/startFrame.ts"></script>
  </body>
</html>

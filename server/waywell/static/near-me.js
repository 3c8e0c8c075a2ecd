/* eslint-env browser */

// About 100 m: enough to sort by distance, without putting an exact position in the URL.
const COORDINATE_DECIMALS = 3;

function setCoordinate(form, name, value) {
  form.elements[name]?.remove();
  const input = document.createElement('input');
  input.type = 'hidden';
  input.name = name;
  input.value = value.toFixed(COORDINATE_DECIMALS);
  form.append(input);
}

function submitPosition(form, {coords}) {
  form.elements.city.value = '';
  setCoordinate(form, 'lat', coords.latitude);
  setCoordinate(form, 'lon', coords.longitude);
  form.submit();
}

function askForCity(form) {
  const message = form.querySelector('[data-near-me-error]');
  message.hidden = false;
  message.textContent = 'We could not get your location. Type a town or city.';
  form.elements.city.focus();
}

for (const button of document.querySelectorAll('[data-near-me]')) {
  button.hidden = false;
  button.addEventListener('click', () =>
    navigator.geolocation.getCurrentPosition(
      position => submitPosition(button.form, position),
      () => askForCity(button.form),
      {timeout: 10_000, maximumAge: 60_000},
    ),
  );
}

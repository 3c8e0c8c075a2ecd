// Enhancements for the back office. Every page also works without them.
/* eslint-env browser */

const POLL_INTERVAL_MS = 2000;

function protectUnsavedEdits(form) {
  form.addEventListener('input', () => (form.dataset.unsaved = 'true'));
  form.addEventListener('submit', () => (form.dataset.unsaved = 'false'));
  window.addEventListener('beforeunload', event => {
    if (form.dataset.unsaved === 'true') {
      event.preventDefault();
    }
  });
}

/** The server cuts off an oversized body, which would lose the form's other fields. */
function checkFileSize(input) {
  input.addEventListener('change', () => {
    const maxBytes = Number(input.dataset.maxBytes);
    const limit = maxBytes < 2 ** 30 ? `${maxBytes / 2 ** 20} MB` : `${maxBytes / 2 ** 30} GB`;
    const isTooLarge = input.files[0]?.size > maxBytes;
    input.setCustomValidity(isTooLarge ? `That file is too large. The limit is ${limit}.` : '');
    if (isTooLarge) {
      input.reportValidity();
    }
  });
}

/** A double click would send a form twice, and add its photo or article twice. */
function ignoreRepeatedClicks(button) {
  button.addEventListener('click', event => {
    if (event.detail > 1) {
      event.preventDefault();
    }
  });
}

function announceUpload(status) {
  status.closest('form').addEventListener('submit', () => {
    status.textContent = 'Uploading. Keep this page open.';
  });
}

/** Replaces the content of `region` once the server no longer marks it as pending. */
async function pollPendingRegion(region) {
  while (region.hasAttribute('data-pending')) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    const html = await fetch(location.href)
      .then(response => response.text())
      .catch(() => '');
    const latestRegion = new DOMParser()
      .parseFromString(html, 'text/html')
      .getElementById(region.id);
    if (latestRegion && !latestRegion.hasAttribute('data-pending')) {
      region.replaceChildren(...latestRegion.childNodes);
      region.removeAttribute('data-pending');
    }
  }
}

function selectLocalTimeZone(select) {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  if ([...select.options].some(option => option.value === timeZone)) {
    select.value = timeZone;
  }
}

document.querySelectorAll('[data-unsaved]').forEach(protectUnsavedEdits);
document.querySelectorAll('[data-max-bytes]').forEach(checkFileSize);
document.querySelectorAll('button').forEach(ignoreRepeatedClicks);
document.querySelectorAll('[data-upload-status]').forEach(announceUpload);
document.querySelectorAll('[data-pending]').forEach(pollPendingRegion);
document.querySelectorAll('[data-local-time-zone]').forEach(selectLocalTimeZone);

/* global document, DOMParser, location, window */

const POLL_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 15_000;

function fetchWithTimeout(url) {
  return fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

/** Replaces `<main>` with the server's current rendering if its version has changed. */
async function refreshPage() {
  const main = document.querySelector('main');
  const versionResponse = await fetchWithTimeout(main.dataset.versionUrl);
  if (versionResponse.status === 404) {
    // The tournament is no longer public; the server's error page says so.
    location.reload();
    return;
  }
  if (!versionResponse.ok) {
    throw new Error(`version request failed with status ${versionResponse.status}`);
  }
  if ((await versionResponse.json()).version === main.dataset.version) {
    return;
  }

  const pageResponse = await fetchWithTimeout(location.href);
  if (!pageResponse.ok) {
    throw new Error(`page request failed with status ${pageResponse.status}`);
  }
  const newMain = new DOMParser()
    .parseFromString(await pageResponse.text(), 'text/html')
    .querySelector('main');
  const left = main.querySelector('.bracket')?.scrollLeft;
  main.replaceWith(newMain);
  newMain.querySelector('.bracket')?.scrollTo({ left });
}

async function pollForChanges() {
  if (!document.hidden) {
    try {
      await refreshPage();
      document.body.classList.remove('disconnected');
    } catch {
      document.body.classList.add('disconnected');
    }
  }
  setTimeout(pollForChanges, POLL_INTERVAL_MS);
}

setTimeout(pollForChanges, POLL_INTERVAL_MS);

// The listeners are on the document because each refresh replaces the controls.
document.addEventListener('change', (event) => {
  if (event.target.matches('.filters select')) {
    location.replace(`?${event.target.name}=${event.target.value}#schedule`);
  }
});

document.addEventListener('click', (event) => {
  if (event.target.id === 'print') {
    window.print();
  }
});

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cinque preview</title>
    <style>
      body {
        margin: 0;
        min-height: 100vh;
        display: flex;
        flex-wrap: wrap;
        gap: 48px;
        align-items: center;
        justify-content: center;
        background: #1e293b;
        color: #fff;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: 844px;
        max-height: calc(100vh - 36px);
        border: 10px solid #000;
        border-radius: 52px;
        background: #020617;
      }
      aside {
        width: 320px;
        height: 844px;
        max-height: calc(100vh - 16px);
        overflow-y: auto;
      }
      h1 {
        margin: 0;
        letter-spacing: 0.12em;
      }
      h2 {
        margin: 28px 0 8px;
        font-size: 13px;
        letter-spacing: 0.08em;
        text-transform: uppercase;
        color: #cbd5e1;
      }
      p,
      span {
        margin: 0;
        color: #cbd5e1;
      }
      ul {
        margin: 0;
        padding: 0;
        list-style: none;
      }
      #mails:empty::before {
        content: 'Sign-in codes appear here.';
        color: #cbd5e1;
      }
      #pushes:empty::before {
        content: 'Allow notifications in the app to see its pushes here.';
        color: #cbd5e1;
      }
      li {
        margin-bottom: 8px;
        padding: 10px 14px;
        border-radius: 12px;
        background: #0f172a;
      }
      li span {
        display: block;
        white-space: pre-line;
        user-select: all;
      }
      li button {
        all: unset;
        color: #ff7a45;
        cursor: pointer;
        outline: revert;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Cinque" allow="clipboard-read; clipboard-write"></iframe>
    <aside>
      <h1>CINQUE</h1>
      <p>
        Sign in with any email or a demo account. For a second device, open this page in a private window.
      </p>
      <h2>Demo accounts</h2>
      <ul id="accounts"></ul>
      <h2>Inbox</h2>
      <ul id="mails" aria-live="polite"></ul>
      <h2>Pushes to this phone</h2>
      <ul id="pushes" aria-live="polite"></ul>
    </aside>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      let renderedState;

      function createItem(title, subtitle) {
        const item = document.createElement('li');
        item.appendChild(document.createElement('strong')).textContent = title;
        item.appendChild(document.createElement('span')).textContent = subtitle;
        return item;
      }

      function createPushItem({ title, body, route }) {
        const item = createItem(title, body);
        const button = item.appendChild(document.createElement('button'));
        button.textContent = 'Tap';
        button.onclick = () => localStorage.setItem('push:tapped-route', route);
        return item;
      }

      async function refreshLists() {
        const headers = { 'Push-Token': localStorage.getItem('push:token') ?? '' };
        const state = await (await fetch('state', { headers })).text();
        // Rendering unchanged state would clear the text selection.
        if (state === renderedState) return;
        renderedState = state;
        const { accounts, mails, pushes } = JSON.parse(state);
        document
          .querySelector('#accounts')
          .replaceChildren(
            ...accounts.map((account) => createItem(`${account.name} · ${account.role}`, account.email)),
          );
        document
          .querySelector('#mails')
          .replaceChildren(...mails.map((mail) => createItem(mail.subject, mail.to)));
        document.querySelector('#pushes').replaceChildren(...pushes.map(createPushItem));
      }

      setInterval(refreshLists, POLL_INTERVAL_MS);
      await refreshLists();
    </script>
  </body>
</html>

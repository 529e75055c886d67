<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hearthcut dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/pages.css" />
  </head>
  <body>
    <h1>Hearthcut dev console</h1>
    <h2>Server clock</h2>
    <p id="clock"></p>
    <button data-minutes="15">+15 min</button>
    <button data-minutes="60">+1 hour</button>
    <button data-minutes="360">+6 hours</button>
    <button data-minutes="1440">+1 day</button>
    <h2>Card processor</h2>
    <label
      ><input type="checkbox" id="slow" style="min-height: 0" /> Reply to each charge 20 seconds
      late</label
    >
    <h2>Latest text messages</h2>
    <table id="sms"></table>
    <h2>Latest pushes</h2>
    <table id="pushes"></table>
    <h2>Latest charges, in pence</h2>
    <table id="charges"></table>
    <script type="module">
      const ROW_COUNT = 10;
      let serverTime;

      function postJson(url, body) {
        return fetch(url, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
        });
      }

      function renderTable(id, records, columns) {
        const table = document.getElementById(id);
        table.replaceChildren();
        for (const record of records.slice(-ROW_COUNT).reverse()) {
          const row = table.insertRow();
          for (const column of columns) row.insertCell().textContent = record[column];
        }
        if (records.length === 0) table.insertRow().insertCell().textContent = 'None yet.';
      }

      async function refreshPage() {
        const response = await fetch('/dev/outbox');
        const { sms, pushes, charges } = await response.json();
        serverTime = new Date(response.headers.get('x-server-time'));
        document.getElementById('clock').textContent = serverTime.toLocaleString('en-GB', {
          dateStyle: 'full',
          timeStyle: 'long',
        });
        renderTable('sms', sms, ['phone', 'text']);
        renderTable('pushes', pushes, ['kind', 'title', 'body']);
        renderTable('charges', charges, ['bookingId', 'amountCents', 'status']);
      }

      for (const button of document.querySelectorAll('[data-minutes]')) {
        button.addEventListener('click', async () => {
          await postJson('/dev/clock', {
            now: new Date(serverTime.getTime() + button.dataset.minutes * 60_000),
          });
          await refreshPage();
        });
      }
      document
        .getElementById('slow')
        .addEventListener('change', (event) =>
          postJson('/dev/faults', { chargeDelayMs: event.target.checked ? 20_000 : 0 }),
        );

      await refreshPage();
      setInterval(refreshPage, 2000);
    </script>
  </body>
</html>

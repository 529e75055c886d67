<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test card processor</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/pages.css" />
  </head>
  <body>
    <main>
      <h1>Test card processor</h1>
      <p>
        No money moves here. 4242 4242 4242 4242 is approved; 4000 0000 0000 0002 is saved and then
        declines every charge.
      </p>
      <form>
        <label for="number">Card number</label>
        <input id="number" inputmode="numeric" autocomplete="off" required />
        <p role="alert"></p>
        <button>Save card</button>
      </form>
    </main>
    <script type="module">
      const setupId = new URLSearchParams(location.search).get('setupId');

      document.querySelector('form').addEventListener('submit', async (event) => {
        event.preventDefault();
        const response = await fetch('/dev/cards', {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ setupId, number: document.querySelector('#number').value }),
        });
        const reply = await response.json();
        if (!response.ok)
          document.querySelector('[role=alert]').textContent =
            reply.fields?.number ?? reply.message;
        else if (parent === window) location.href = reply.returnUrl;
        else parent.postMessage({ type: 'card-saved' }, '*');
      });
    </script>
  </body>
</html>

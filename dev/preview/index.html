<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
    <title>Crewlight phone preview</title>
  </head>
  <body>
    <iframe title="Phone"></iframe>
    <aside>
      <h1>Phone preview</h1>
      <p>The phone app in a browser, with stand-ins for the device.</p>
      <!-- The app's page renders the controls here, because it owns the stand-ins. -->
      <div id="controls"></div>
    </aside>
    <script type="module" src="./frame-entry.ts"></script>
  </body>
</html>

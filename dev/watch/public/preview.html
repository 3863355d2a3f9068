<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tandian watch</title>
    <style>
      body {
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        min-height: 100vh;
        margin: 0;
        background: #57514b;
        color: white;
        font: 14px sans-serif;
      }
      a {
        margin: 8px;
        color: white;
      }
      iframe {
        border: 0;
      }
    </style>
  </head>
  <body>
    <!-- The app lays itself out by the window's size, so a frame gives it the window of a watch. -->
    <iframe name="watch" title="Watch screen" src="/" width="192" height="192"></iframe>
    <nav><a href="/?shape=round" target="watch">Round</a> <a href="/?shape=square" target="watch">Square</a></nav>
    <form>
      <label>Pairing code <input name="code" size="10" autocomplete="off" required /></label>
      <button>Pair with the test consumer</button>
    </form>
    <output></output>
    <script type="module" src="pairTestConsumer.js"></script>
  </body>
</html>

<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tidewater</title>
    <meta property="og:site_name" content="Tidewater" />
    <link rel="stylesheet" href="../site.css" />
  </head>
  <body style="--brand: #1f6f8b">
    <header class="masthead">
      <a href="./">Tidewater</a><a href="mailto:subscriptions@example.org">Subscribe</a>
    </header>
    <nav class="menu">
      <a href="./">Latest</a><a href="story">Coasts</a><a href="https://fieldnotes.example/">Land</a
      ><a href="https://serial.example/" target="_blank">Fiction</a>
    </nav>
    <main>
      <figure><img src="estuary.svg" alt="" /></figure>
      <a class="teaser" href="story"
        ><b>The people who still read the tide by eye</b>Half a metre of water, and who finds it.</a
      ><a class="teaser" href="story-part-2"
        ><b>Crossing the bar on a moonless night</b>Counting the swell.</a
      >
      <aside class="advert">Advertisement · Waxed jackets, 20% off until spring tides</aside>
    </main>
    <div class="cookie-banner" role="dialog">
      We use cookies to count our readers.
      <button onclick="this.parentNode.remove()">Accept</button>
    </div>
    <footer class="site-footer">© Tidewater</footer>
  </body>
</html>

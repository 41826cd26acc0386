<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Crossing the bar on a moonless night | Tidewater</title>
    <meta property="og:site_name" content="Tidewater" />
    <meta name="author" content="Staff writer" />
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
      <aside class="advert">Advertisement · Waxed jackets, 20% off until spring tides</aside>
      <article>
        <h1>Crossing the bar on a moonless night</h1>
        <p class="byline">By <span rel="author">Staff writer</span></p>
        <div class="share">
          <a href="mailto:?subject=Tidewater">Email</a><a href="sms:?body=Tidewater">Message</a>
        </div>
        <p>
          After dark the marks are gone and the birds are asleep, and a pilot is left with the
          swell. It comes in from the west in long, even breaths, and wherever the bottom rises it
          shortens. You feel that through your boots some time before the sounder mentions it.
        </p>
        <p>
          The rule is to count. Nine seconds between crests means deep water. Seven means the edge
          of the bank. Nobody aboard will say what five means, but the engineer has heard it twice,
          and on both occasions he walked home across the sand.
        </p>
        <p>
          There are two lights on the hill behind the town, one above the other, and when they stand
          in line a ship is where the channel used to be. The pilots keep the lower one open by the
          width of a thumb. Last year it was a finger.
        </p>
        <p>
          Inside the bar the noise stops all at once, like a door closing. The barge lifts, steadies
          and begins to smell of grass. Somebody puts the kettle on, and the pilot writes one line
          in the log, the same line as last night.
        </p>
      </article>
      <nav class="pagination">
        <a href="story" rel="prev">Previous chapter</a><span>Part 2 of 2</span>
      </nav>
      <aside class="newsletter">
        <b>Get the Saturday letter.</b> One story from the coast, every week.
        <input type="email" aria-label="Email" /> <button>Sign up</button>
      </aside>
      <aside class="related">
        <b>More to read</b>
        <ul>
          <li><a href="https://fieldnotes.example/hedge">A hedge is a very slow machine</a></li>
          <li><a href="https://serial.example/">The Salt Road, a serial</a></li>
        </ul>
      </aside>
    </main>
    <div class="cookie-banner" role="dialog">
      We use cookies to count our readers.
      <button onclick="this.parentNode.remove()">Accept</button>
    </div>
    <footer class="site-footer">© Tidewater</footer>
  </body>
</html>

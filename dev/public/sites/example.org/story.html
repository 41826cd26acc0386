<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>The people who still read the tide by eye | Tidewater</title>
    <meta property="og:site_name" content="Tidewater" />
    <meta name="author" content="Staff writer" />
    <meta property="article:published_time" content="2026-11-14T12:00:00Z" />
    <meta property="og:image" content="https://example.org/estuary.svg" />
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
        <h1>The people who still read the tide by eye</h1>
        <p class="byline">By <span rel="author">Staff writer</span></p>
        <div class="share">
          <a href="mailto:?subject=Tidewater">Email</a><a href="sms:?body=Tidewater">Message</a>
        </div>
        <figure>
          <img src="estuary.svg" width="800" height="380" alt="The estuary at sunrise" />
          <figcaption>The outer banks, an hour after low water.</figcaption>
        </figure>
        <p>
          An hour before dawn the estuary is mostly sound. The pilots walk out along the wall and
          listen before they look. A table tells you what the moon intends. The mud tells you what
          the wind has allowed.
        </p>
        <p>
          Between the two lies half a metre of water, and a loaded barge needs all of it. Nobody
          here distrusts the forecast; they simply <em>finish</em> it, the way a cook finishes a
          recipe.
        </p>
        <p>
          The channel has moved four times in living memory, and each time the birds knew first.
          Oystercatchers feed where the bank is firm, so when they shift a hundred paces north,
          somebody goes out with a pole to find out why.
        </p>
        <h2>What the water says</h2>
        <p>
          A flood tide over sand is smooth and makes no noise. Over shell it hisses. Where it meets
          the river coming down, it draws a line of foam so exact that the older pilots steer by it
          as if it had been painted there for them.
        </p>
        <blockquote>
          <p>
            You can teach the marks in a summer. It takes ten years to learn when to ignore them.
          </p>
        </blockquote>
        <p>Apprentices are given three things to watch before they are given a chart:</p>
        <ul>
          <li>the colour of the water on the inside of each bend,</li>
          <li>the angle at which the moored boats lie,</li>
          <li>and the wet line on the fourth step of the harbour stairs.</li>
        </ul>
        <p>
          None of these is a measurement, and together they are seldom wrong by more than a hand.
          Inland, people who <a href="https://fieldnotes.example/hedge">lay hedges</a> describe
          their own trade in almost the same words.
        </p>
        <h2>Sticks in the mud</h2>
        <figure>
          <img src="withies.svg" width="800" height="380" alt="Willow poles marking a channel" />
          <figcaption>
            Willow poles mark the edge of the channel, and are moved every spring.
          </figcaption>
        </figure>
        <p>
          Every March the pilots cut two hundred willow poles and plant them along the edge of the
          deep water. Buoys would last longer, which is the trouble with them. A buoy stays where it
          was put. A pole that is wrong falls over, and so the river corrects its own map.
        </p>
        <p>
          The harbour office now has a sonar survey, refreshed each autumn and accurate to the
          centimetre on the day it is made. The pilots admire it very much. They keep a copy in the
          hut, under the kettle, and by Christmas it is covered in pencil.
        </p>
        <p>
          When the first barge of the morning comes round the point, there is no signal and no
          ceremony. Someone looks at the fourth step, then at the birds, and says that there is
          enough. So far there always has been.
        </p>
      </article>
      <nav class="pagination">
        <span>Part 1 of 2</span><a href="story-part-2" rel="next">Next chapter</a>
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

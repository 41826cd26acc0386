<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>A hedge is a very slow machine | Field Notes</title>
    <meta property="og:site_name" content="Field Notes" />
    <meta name="author" content="The field desk" />
    <link rel="stylesheet" href="../site.css" />
  </head>
  <body style="--brand: #3f7d4e">
    <header class="masthead">
      <a href="./">Field Notes</a><a href="mailto:subscriptions@example.org">Subscribe</a>
    </header>
    <nav class="menu">
      <a href="./">Notes</a><a href="hedge">Hedges</a><a href="https://example.org/">Coasts</a>
    </nav>
    <main>
      <article>
        <h1>A hedge is a very slow machine</h1>
        <figure><img src="hedge.svg" width="800" height="380" alt="Green hills" /></figure>
        <p>
          A fence starts to fail on the day it is built. A hedge starts to improve, goes on
          improving for about seven years, and then tries to become a row of trees. Laying is the
          act of winding it back to the start.<sup><a href="#fn1" id="ref1">1</a></sup>
        </p>
        <h2>The four steps</h2>
        <ol>
          <li>Clear the bramble and dead wood from the base.</li>
          <li>
            Cut each stem most of the way through.
            <ul>
              <li>Leave a hinge as thick as a belt.</li>
              <li>Always lay uphill, because sap rises.</li>
            </ul>
          </li>
          <li>Drive a stake every forearm’s length.</li>
          <li>Twist hazel along the top to bind it.</li>
        </ol>
        <h2>Choosing what to plant</h2>
        <p>
          Most old hedges are a mixture, and the mixture matters less than people hope. These
          figures come from our own bottom field, measured each winter with a marked stick.
        </p>
        <div class="wide">
          <table>
            <caption>
              Four hedge shrubs compared
            </caption>
            <thead>
              <tr>
                <th>Species</th>
                <th>Yearly growth</th>
                <th>Laying</th>
                <th>Habit</th>
                <th>Best month</th>
                <th>Remarks</th>
              </tr>
            </thead>
            <tbody>
              <tr>
                <td>Hawthorn</td>
                <td>30–45 cm</td>
                <td>Excellent</td>
                <td>Dense</td>
                <td>November</td>
                <td>Takes a hard cut and shoots again from the heel within one season.</td>
              </tr>
              <tr>
                <td>Blackthorn</td>
                <td>25–40 cm</td>
                <td>Good</td>
                <td>Very dense</td>
                <td>January</td>
                <td>Suckers into the field unless it is grazed.</td>
              </tr>
              <tr>
                <td>Hazel</td>
                <td>45–60 cm</td>
                <td>Excellent</td>
                <td>Open</td>
                <td>December</td>
                <td>Also supplies the stakes and binders.</td>
              </tr>
              <tr>
                <td>Holly</td>
                <td>10–20 cm</td>
                <td>Poor</td>
                <td>Dense</td>
                <td>March</td>
                <td>Best left standing.</td>
              </tr>
            </tbody>
          </table>
        </div>
        <h3>Counting stakes</h3>
        <p>
          For a hedge of length <math><mi>L</mi></math> and a spacing <math><mi>s</mi></math
          >, you need this many stakes:
        </p>
        <math display="block"
          ><mi>n</mi><mo>=</mo><mfrac><mi>L</mi><mi>s</mi></mfrac
          ><mo>+</mo><mn>1</mn></math
        >
        <p>
          We add a tenth for the ones that split. The function <code>count_stakes</code> has been
          run far more often than it deserves:
        </p>
        <pre class="language-py"><code>def count_stakes(length_m, spacing_m=0.45):
    exact_count = length_m / spacing_m + 1  # one more for the far end
    return round(exact_count * 1.1)</code></pre>
        <p>
          Lay it badly and you find out in seven years. That is the whole difficulty of the trade,
          and most of its charm: by the time the work is marked, you are a different student.<sup
            ><a href="#fn2" id="ref2">2</a></sup
          >
        </p>
        <section class="footnotes">
          <ol>
            <li id="fn1">
              On thin soil the cycle can stretch to fifteen years, and on a river flat it can shrink
              to five. <a href="#ref1">↩</a>
            </li>
            <li id="fn2">
              Competitions are judged on the day, which every hedger agrees is too early.
              <a href="#ref2">↩</a>
            </li>
          </ol>
        </section>
      </article>
      <aside class="advert">Advertisement · Waxed jackets, 20% off until spring tides</aside>
    </main>
    <div class="cookie-banner" role="dialog">
      We use cookies to count our readers.
      <button onclick="this.parentNode.remove()">Accept</button>
    </div>
    <footer class="site-footer">© Field Notes</footer>
  </body>
</html>

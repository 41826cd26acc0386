<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Field Notes</title>
    <meta property="og:site_name" content="Field Notes" />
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
      <figure><img src="hedge.svg" alt="" /></figure>
      <a class="teaser" href="hedge"
        ><b>A hedge is a very slow machine</b>Seven years from one turn to the next.</a
      >
    </main>
    <div class="cookie-banner" role="dialog">
      We use cookies to count our readers.
      <button onclick="this.parentNode.remove()">Accept</button>
    </div>
    <footer class="site-footer">© Field Notes</footer>
  </body>
</html>

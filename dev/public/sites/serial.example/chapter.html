<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>The Salt Road | Serial</title>
    <meta property="og:site_name" content="Serial" />
    <link rel="stylesheet" href="../site.css" />
  </head>
  <body style="--brand: #b5472f">
    <header class="masthead"><a href="./">Serial</a></header>
    <nav class="menu"><a href="./">Contents</a><a href="chapter?n=1">Start reading</a></nav>
    <main>
      <aside class="advert">Advertisement · Waxed jackets, 20% off until spring tides</aside>
      <script src="chapters.js"></script>
      <script>
        renderChapter();
        renderContents();
      </script>
    </main>
    <footer class="site-footer">© Serial</footer>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample sites</title>
    <link rel="stylesheet" href="site.css" />
  </head>
  <body style="--brand: #235ee0">
    <main>
      <h1>Sample sites</h1>
      <p>The preview opens only these.</p>
      <a class="teaser" href="https://example.org/story"
        ><b>example.org/story</b>An article in two parts</a
      ><a class="teaser" href="https://fieldnotes.example/hedge"
        ><b>fieldnotes.example/hedge</b>Lists, a table, math, code and footnotes</a
      ><a class="teaser" href="https://serial.example/chapter?n=1"
        ><b>serial.example</b>Thirty chapters</a
      ><a class="teaser" href="https://lectures.example/"
        ><b>lectures.example</b>MP4 and HLS video</a
      ><a class="teaser" href="https://yam.example/"><b>yam.example</b>Right-to-left text</a
      ><a class="teaser" href="https://unreachable.example/"
        ><b>unreachable.example</b>A load error</a
      >
    </main>
  </body>
</html>

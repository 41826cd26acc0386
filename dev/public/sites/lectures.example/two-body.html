<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lecture 6: The two-body problem</title>
    <link rel="stylesheet" href="../site.css" />
  </head>
  <body style="--brand: #35215a">
    <header class="masthead"><a href="/">Open Lectures</a></header>
    <video
      controls
      playsinline
      preload="metadata"
      poster="poster.svg"
      src="media/orbits.m3u8"
      style="display: block; width: 720px; margin: auto"
    ></video>
    <main>
      <h1>Lecture 6: The two-body problem</h1>
      <p>We reduce two orbiting bodies to one, and recover the three laws of planetary motion.</p>
      <p><a href="/">Lecture 7: Tides, orbits and resonance</a></p>
    </main>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lecture 7: Tides, orbits and resonance</title>
    <link rel="stylesheet" href="../site.css" />
  </head>
  <body style="--brand: #35215a">
    <header class="masthead"><a href="/">Open Lectures</a></header>
    <video
      controls
      playsinline
      preload="metadata"
      poster="poster.svg"
      src="media/tides.mp4"
      style="display: block; width: 720px; margin: auto"
    ></video>
    <main>
      <h1>Lecture 7: Tides, orbits and resonance</h1>
      <p>
        We derive the two tidal bulges, then ask why some bays see one high water a day and others
        see four.
      </p>
      <p>Problem set 7 follows the second half of the lecture. Read chapter five first.</p>
      <p><a href="/two-body">Lecture 6: The two-body problem</a></p>
    </main>
  </body>
</html>

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #fff;
  color: #222;
  font:
    16px/1.5 Helvetica,
    Arial,
    sans-serif;
}
a {
  color: var(--brand);
}
img,
video {
  max-width: 100%;
  height: auto;
}
figure {
  margin: 16px 0;
}
figcaption,
.byline,
time {
  color: #666;
  font-size: 13px;
}
h1 {
  margin: 12px 0 8px;
  font-size: 26px;
  line-height: 1.2;
}
main {
  max-width: 720px;
  margin: 0 auto;
  padding: 8px 16px 24px;
}
pre,
.wide {
  overflow-x: auto;
}
.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px;
  background: var(--brand);
}
.masthead a {
  color: #fff;
  font-size: 19px;
  font-weight: 700;
  text-decoration: none;
}
.masthead a + a {
  padding: 6px 12px;
  border: 1px solid;
  border-radius: 4px;
  font-size: 13px;
}
.menu,
.share,
.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 18px;
  font-size: 14px;
}
.menu {
  padding: 10px 16px;
  border-bottom: 1px solid #ddd;
}
.menu a {
  color: #444;
  text-decoration: none;
}
.pagination {
  justify-content: space-between;
  margin: 20px 0;
}
.advert,
.newsletter,
.related {
  margin: 14px 0;
  padding: 14px;
  background: #f3f3f0;
  font-size: 14px;
}
.advert {
  background: #fff4c2;
  text-align: center;
}
.cookie-banner {
  padding: 10px 16px;
  background: #222;
  color: #eee;
  font-size: 13px;
}
.site-footer {
  padding: 24px 16px;
  background: #eee;
  color: #555;
  font-size: 13px;
}
.teaser {
  display: block;
  padding: 14px 0;
  border-bottom: 1px solid #ddd;
  color: inherit;
  text-decoration: none;
}
.teaser b {
  display: block;
  color: var(--brand);
  font-size: 18px;
}

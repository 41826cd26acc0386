const PALETTES = [
  ['#F8D9A8', '#F2A65A', '#35627A', '#1F3D55'],
  ['#D8ECDF', '#FFF6D6', '#5B9B78', '#2F6147'],
  ['#2B2F5C', '#F6E9C2', '#4D5093', '#1A1C3B'],
  ['#FBDAD3', '#FFFFFF', '#D0705F', '#8C3F46'],
  ['#CFE6F6', '#FFFFFF', '#68A3CE', '#2F6592'],
];

/** Returns a landscape as SVG source. */
export function createSampleImage(imageIndex: number): string {
  const [sky, sun, farHills, nearHills] = PALETTES[imageIndex % PALETTES.length];
  const ridgeY = 150 + ((imageIndex * 37) % 90);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400" viewBox="0 0 800 400">
<rect width="800" height="400" fill="${sky}"/>
<circle cx="${300 + ((imageIndex * 83 + 190) % 220)}" cy="130" r="56" fill="${sun}"/>
<path d="M0 280Q200 ${ridgeY} 400 260T800 220V400H0z" fill="${farHills}"/>
<path d="M0 320Q240 380 440 ${ridgeY + 130}T800 330V400H0z" fill="${nearHills}"/>
</svg>`;
}

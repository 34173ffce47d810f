// Drawn portraits, in place of the photos that a driver app would publish.

const SKINS = ['#C68B59', '#A9714B', '#E0AC83'];
const HAIRS = ['#1F1A17', '#3B2A20', '#2B2B2B', '#5A3A26'];
const SHIRTS = ['#047857', '#1D4ED8', '#B45309', '#374151', '#9D174D'];

export function portraitSvg(index: number): string {
  const [skin, hair, shirt] = [SKINS, HAIRS, SHIRTS].map(
    (colours) => colours[index % colours.length]
  );
  const longHair = index % 2 === 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect width="96" height="96" fill="#D1FAE5"/>
  ${longHair ? `<rect x="25" y="16" width="46" height="60" rx="23" fill="${hair}"/>` : ''}
  <path d="M12 96c2-18 16-25 36-25s34 7 36 25z" fill="${shirt}"/>
  <path d="M41 58h14v14a7 7 0 0 1-14 0z" fill="${skin}"/>
  <ellipse cx="48" cy="44" rx="17" ry="20" fill="${skin}"/>
  <path d="M30 44c-3-18 6-26 18-26s21 8 18 26c-2-8-5-12-9-13-7 4-17 4-23 3-2 3-3 6-4 10z" fill="${hair}"/>
  <circle cx="41.5" cy="44" r="1.8" fill="#1F1A17"/>
  <circle cx="54.5" cy="44" r="1.8" fill="#1F1A17"/>
  <path d="M42 53q6 6 12 0z" fill="#FFF"/>
</svg>`;
}

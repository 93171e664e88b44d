const svg = (size: number, ...paths: [fill: string, outline: string][]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${paths.map(([fill, outline]) => `<path fill="${fill}" d="${outline}"/>`).join('')}</svg>`;

/** These are the providers' trademarks. Their rules forbid changing a mark's shape or colour. */
export const PROVIDER_MARKS = {
  kakao: svg(18, [
    '#000',
    'M9 .6C4 .6 0 3.7 0 7.55c0 2.4 1.56 4.5 3.93 5.75l-1 3.65c-.08.32.28.58.57.4l4.37-2.9q.56.05 1.13.05c5 0 9-3.1 9-6.95S14 .6 9 .6',
  ]),
  naver: svg(18, ['#03A94D', 'M0 0h5.53l6.68 9.63V0H18v18h-5.53L5.79 8.37V18H0z']),
  google: svg(
    18,
    [
      '#4285F4',
      'M17.64 9.2q0-.95-.16-1.84H9v3.48h4.84a4.14 4.14 0 0 1-1.8 2.72v2.26h2.92c1.7-1.57 2.68-3.87 2.68-6.62',
    ],
    ['#34A853', 'M9 18c2.43 0 4.47-.8 5.96-2.18l-2.92-2.26a5.4 5.4 0 0 1-8.08-2.85h-3v2.33A9 9 0 0 0 9 18'],
    ['#FBBC05', 'M3.96 10.71a5.4 5.4 0 0 1 0-3.42V4.96h-3a9 9 0 0 0 0 8.08z'],
    [
      '#EA4335',
      'M9 3.58c1.32 0 2.5.45 3.44 1.35l2.58-2.59A8.65 8.65 0 0 0 9 0 9 9 0 0 0 .96 4.96l3 2.33A5.36 5.36 0 0 1 9 3.58',
    ],
  ),
};

/* One family for each weight, under the names that iOS and Android know the same fonts by. */

@font-face {
  font-family: "AtkinsonHyperlegibleNext-Regular";
  font-weight: 1 1000;
  font-display: swap;
  src: url("@fontsource/atkinson-hyperlegible-next/files/atkinson-hyperlegible-next-latin-400-normal.woff2");
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC, U+2122, U+2191, U+2193,
    U+2212, U+2215;
}

@font-face {
  font-family: "AtkinsonHyperlegibleNext-Regular";
  font-weight: 1 1000;
  font-display: swap;
  src: url("@fontsource/atkinson-hyperlegible-next/files/atkinson-hyperlegible-next-latin-ext-400-normal.woff2");
  unicode-range: U+0100-0130, U+0132-0151, U+0154-02BA, U+1E00-1E9F, U+1EF2-1EFF;
}

@font-face {
  font-family: "AtkinsonHyperlegibleNext-Bold";
  font-weight: 1 1000;
  font-display: swap;
  src: url("@fontsource/atkinson-hyperlegible-next/files/atkinson-hyperlegible-next-latin-700-normal.woff2");
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC, U+2122, U+2191, U+2193,
    U+2212, U+2215;
}

@font-face {
  font-family: "AtkinsonHyperlegibleNext-Bold";
  font-weight: 1 1000;
  font-display: swap;
  src: url("@fontsource/atkinson-hyperlegible-next/files/atkinson-hyperlegible-next-latin-ext-700-normal.woff2");
  unicode-range: U+0100-0130, U+0132-0151, U+0154-02BA, U+1E00-1E9F, U+1EF2-1EFF;
}

/* Atkinson Hyperlegible Next lacks these Vietnamese letters. `size-adjust` matches Noto Sans to its x-height. */

@font-face {
  font-family: "AtkinsonHyperlegibleNext-Regular";
  font-weight: 1 1000;
  font-display: swap;
  src: url("@fontsource/noto-sans/files/noto-sans-vietnamese-400-normal.woff2");
  size-adjust: 93%;
  unicode-range: U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+1EA0-1EF9;
}

@font-face {
  font-family: "AtkinsonHyperlegibleNext-Bold";
  font-weight: 1 1000;
  font-display: swap;
  src: url("@fontsource/noto-sans/files/noto-sans-vietnamese-700-normal.woff2");
  size-adjust: 93%;
  unicode-range: U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+1EA0-1EF9;
}

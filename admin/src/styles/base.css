/* Fonts and text. The variables come from look.ts. */

@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf');
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

h1,
h2,
p,
ul,
ol {
  margin: 0;
  padding: 0;
}

h1 {
  font: var(--font-heading);
  letter-spacing: var(--tracking-heading);
}

h2 {
  font: var(--font-title);
}

strong,
label {
  font: var(--font-strong);
}

a {
  color: inherit;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.micro {
  color: var(--quietInk);
  font: var(--font-micro);
  letter-spacing: var(--tracking-micro);
  text-transform: uppercase;
}

.soft {
  color: var(--softInk);
}

.hint,
.fault {
  color: var(--softInk);
  font: var(--font-small);
}

.fault {
  color: var(--bad);
}

.written {
  font: var(--font-lead);
  white-space: pre-wrap;
}

import { markup } from './markup';

// Black on white, in the system's fonts: they cover every script, and iOS loads no local files.
export const STYLES = markup`<style>
@page { size: A4; margin: 36pt; @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt sans-serif; } }
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-text-size-adjust: 100%; }
body { font: 9pt/1.3 -apple-system, Roboto, Arial, sans-serif; color: black; background: white; }
bdi { overflow-wrap: anywhere; }
header { border-bottom: 1.5pt solid; padding-bottom: 4pt; }
h1 { font-size: 17pt; }
h2 { font-size: 10.5pt; margin: 8pt 0 2pt; break-after: avoid; }
.period { font-size: 11pt; font-weight: bold; }
.aside { font-size: 8pt; margin-top: 2pt; }
.detail { break-before: page; }
table { width: 100%; border-collapse: collapse; }
tr, li, figure { break-inside: avoid; }
th, td { padding: 1.5pt 4pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid gray; }
th { font-size: 8pt; vertical-align: bottom; border-bottom: 0.75pt solid black; }
th:first-child, td:first-child { padding-left: 0; }
td.title { border: 0; padding-bottom: 3pt; }
.strong { font-weight: bold; }
.figures th:nth-child(n + 3), .figures td:nth-child(n + 3) { text-align: right; white-space: nowrap; }
.pressure th + th, .pressure td + td { text-align: right; }
ul { list-style: none; columns: 2; column-gap: 14pt; font-size: 8.5pt; }
li { padding-left: 8pt; text-indent: -8pt; }
svg { display: block; width: 100%; font-size: 8px; }
.grid th + th, .grid td + td { text-align: center; border-left: 0.5pt solid gray; padding: 1.5pt 2pt; }
.grid tbody td:first-child, .log tbody td:nth-child(-n + 2) { white-space: nowrap; }
.grid small { font-size: 7pt; }
.log { font-size: 8.5pt; }
.log td:nth-child(3) { width: 13%; }
.log td:nth-child(4) { width: 28%; }
.log td:nth-child(5) { width: 13%; }
.log td:nth-child(6) { width: 28%; }
.log .new-day td { border-top: 1.5pt solid black; }
.log .flagged td:nth-child(3), .log .flagged td:nth-child(5) { font-weight: bold; }
.note { white-space: pre-wrap; overflow-wrap: anywhere; }
</style>`;

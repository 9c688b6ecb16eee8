import { markup } from './markup';

// Black and greys on white, in the system's fonts: they cover every script, and iOS loads no local files.
export const STYLES = markup`<style>
@page { size: A4; margin: 36pt; @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt sans-serif; } }
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-text-size-adjust: 100%; }
body { font: 8.5pt/1.2 -apple-system, Roboto, Arial, sans-serif; color: black; background: white; }
bdi { overflow-wrap: anywhere; }
header { border-bottom: 1.5pt solid; padding-bottom: 3pt; }
h1 { font-size: 16pt; }
.titles { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; column-gap: 12pt; }
h2 { font-size: 10.5pt; margin: 7pt 0 1pt; break-after: avoid; }
.period { font-size: 11pt; font-weight: bold; }
.aside { font-size: 7.5pt; margin-top: 2pt; }
.strong { font-weight: bold; }
.note { white-space: pre-wrap; }
/* The rest starts on page two, straight after a summary that has run on to it. */
.summary { min-height: 760pt; }
.sheet + .sheet { break-before: page; }

table { width: 100%; border-collapse: collapse; font-size: inherit; }
tr, li, .chart { break-inside: avoid; }
th, td { padding: 1pt 4pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid gray; }
th { font-size: 7.5pt; vertical-align: bottom; border-bottom: 0.75pt solid black; }
th:first-child, td:first-child { padding-left: 0; }
td.title { border: 0; padding-bottom: 3pt; }
col.ruled { border-left: 0.75pt solid black; }
.lead-1 tr > :nth-child(n + 2), .lead-2 tr > :nth-child(n + 3) { text-align: right; white-space: nowrap; }
.figures td { white-space: nowrap; }
.figures thead tr:first-child:not(:last-child) > * { text-align: center; border-bottom: 0; white-space: normal; }
.list td:first-child, .list td:nth-child(3) { width: 18%; }
.medicines td { border-bottom: 0; }
.medicines .changes td { border-bottom: 0.5pt solid gray; padding: 0 0 1pt 10pt; font-size: 7.5pt; }
.changes { break-before: avoid; }
.changes li { display: inline; padding: 0 10pt 0 0; }
ul { list-style: none; }
ul.columns { columns: 2; column-gap: 14pt; font-size: 8pt; }
li { padding-left: 8pt; text-indent: -8pt; }

.lanes { display: flex; flex-wrap: wrap; gap: 0 6pt; margin-top: 4pt; }
figcaption { font-size: 8pt; font-weight: bold; }
svg { display: block; width: 100%; }
.pen { fill: none; stroke: black; }
.pen.line { stroke-width: 1; stroke-linejoin: round; }
.pen.grid { stroke: silver; }
.pen.mark { stroke-dasharray: 2 2; }
.pen.range, .pen.bar { stroke: darkgray; }
.pen.range { stroke-linecap: round; }
.pen.within { stroke: gray; }
.fill.within { fill: gray; }
.fill.band { fill: gainsboro; }

.grid th + th, .grid td + td { text-align: center; border-left: 0.5pt solid gray; padding: 1pt 2pt; }
.grid tbody td:first-child, .log tbody td:nth-child(-n + 2) { white-space: nowrap; }
.grid small { font-size: 85%; }
.entry { display: inline-block; }
.entry small { white-space: nowrap; }
.grid i { font-size: 90%; }
sup { line-height: 0; }
.sheet th + th { width: var(--cell); }
.with-remarks tr > :last-child { width: var(--remarks); text-align: left; }
.sheet .note { white-space: normal; }
.sheet header { margin-bottom: 4pt; }
.sheet > .period { margin-top: 6pt; }
.left-out { font-style: italic; }
.log td:nth-child(3), .log td:nth-child(5) { width: 12%; }
.log td:nth-child(4), .log td:nth-child(6) { width: 27%; }
.log .new-day td { border-top: 1.5pt solid black; }
.log tbody td.crowd { white-space: normal; font-style: italic; }
.log .flagged td:nth-child(3), .log .flagged td:nth-child(5) { font-weight: bold; }
</style>`;

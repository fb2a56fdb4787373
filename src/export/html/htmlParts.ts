import type { Asset } from '@/library/records';
import type { Size } from '@/notes/geometry';
import { LABEL_COLORS, LABELS, NOTE_TEXT_LIMIT, type Note } from '@/notes/records';
import { exportFileName } from '../fileName';
import { plainBreaks } from '../markers/text';
import type { Report } from '../report/report';
import type { Entry, Section, Thread } from '../report/sections';
import {
  mediaFactsOf,
  placeOf,
  reviewersOf,
  shotName,
  STATUS_NAMES,
  subjectOf,
  subtitleOf,
  tallyOf,
} from '../report/wording';
import { Html, tags } from './markup';

/** What scripts/prepare/reportPage.mjs makes of page/. */
export interface PageCode {
  script: string;
  style: string;
}

/** The page can reach nothing outside itself. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";

function facts(items: readonly string[]): Html {
  return tags`<p class="facts">${items.map((item) => tags`<bdi>${item}</bdi> `)}</p>`;
}

function filter(
  id: string,
  name: string,
  all: string,
  choices: [value: string | number, text: string][],
): Html | false {
  const options = choices.map(([value, text]) => tags`<option value="${value}">${text}</option>`);
  return (
    options.length > 1 &&
    tags`<select id="${id}" aria-label="${name}"><option value="">${all}</option>${options}</select>`
  );
}

function filters(notes: readonly Note[], labelNames: readonly string[]): Html {
  const labels = LABELS.filter((label) => notes.some((note) => note.label === label));
  const states: [string, string][] = [
    ['todo', 'To do'],
    ['done', 'Done'],
  ];
  return tags`<div class="filters scripted">
<input id="search" type="search" placeholder="Search notes" aria-label="Search notes" dir="auto">
${filter('state', 'Status', 'All notes', states)}
${filter(
  'label',
  'Label',
  'All labels',
  labels.map((label) => [label, labelNames[label]]),
)}
${filter(
  'reviewer',
  'Reviewer',
  'All reviewers',
  reviewersOf(notes).map((name) => [name, name]),
)}
</div>`;
}

function shotLinks(sections: readonly Section[]): Html {
  const rows = sections.map(({ shot, notes, entries }) => {
    const row = tags`<bdi>${shotName(shot)}</bdi> <span>${tallyOf(notes)}</span>`;
    return entries.length > 0 ? tags`<a href="#shot-${shot.asset.id}">${row}</a>` : tags`<a>${row}</a>`;
  });
  return tags`<nav aria-label="Shots">${rows}</nav>`;
}

/** `id` keeps this report's ticks apart from those of other reports. */
export function opening(report: Report, sections: readonly Section[], id: string, { style }: PageCode): Html {
  const { title, labelNames } = report;
  const notes = sections.flatMap((section) => section.notes);
  return tags`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${title}</title><style>${new Html(style)}</style></head>
<body data-report="${id}" data-response-name="${exportFileName([title], 'response.json')}">
<header><p class="facts">${subtitleOf(report)}</p><h1 dir="auto">${title}</h1>
${facts([...subjectOf(report), tallyOf(notes)])}${sections.length > 1 && shotLinks(sections)}
<noscript><p class="warning">This viewer only shows the notes. Open the file in a browser to keep ticks and send replies.</p></noscript>
<p id="unkept" class="warning" role="alert" hidden>This browser cannot keep your ticks and replies. Save your response before you close the page.</p>
${filters(notes, labelNames)}</header>
<div class="bar" role="region" aria-label="Tools"><label class="toggle"><input id="drawings" type="checkbox" role="switch" checked> Drawings</label>
<span id="progress" role="status"></span><button id="print" class="scripted">Print</button>
<a href="#respond" class="button scripted">Respond</a></div>
<main>`;
}

export function shotOpening({ shot, notes }: Section, headed: boolean): Html {
  const { id, projectId, facts: media } = shot.asset;
  const heading = tags`<h2 dir="auto">${shotName(shot)}</h2>${facts([...mediaFactsOf(shot.asset), tallyOf(notes)])}`;
  return tags`<section class="shot" id="shot-${id}" data-project="${projectId}" data-asset="${id}"
data-fingerprint="${media.fingerprint}" data-name="${shotName(shot)}">${headed && heading}`;
}

export interface EntryPictures extends Size {
  /** Data URIs. */
  picture: string;
  drawings: string | null;
}

export function entryOpening(asset: Asset, entry: Entry, timecode: string | null, pictures: EntryPictures): Html {
  const { width, height, picture, drawings } = pictures;
  const place = placeOf(asset, entry.index);
  return tags`<article class="frame"><div class="still">
<h2>${place} ${timecode !== null && tags`<span class="timecode">${timecode}</span>`}</h2>
<figure style="--shape:${width / height}"><img src="${new Html(picture)}" width="${width}" height="${height}" alt="${place}">
${drawings !== null && tags`<img class="drawings" src="${new Html(drawings)}" alt="Drawings on ${place.toLowerCase()}">`}</figure>
${entry.heldOver !== null && tags`<p class="facts">${entry.heldOver}</p>`}</div><ul>`;
}

export const ENTRY_CLOSING = tags`</ul></article>\n`;
export const SHOT_CLOSING = tags`</section>\n`;

/** `position` counts the frame's notes from 0. */
export function thread(asset: Asset, { note, replies }: Thread, position: number, labelNames: readonly string[]): Html {
  const { id, index, lastIndex, label, status, reviewer, pinNumber, text } = note;
  const name = `${placeOf(asset, index).toLowerCase()}, note ${position + 1}`;
  const answers = replies.map(
    (reply) =>
      tags`<blockquote><bdi>${reply.reviewer || 'Reply'}</bdi><p class="text" dir="auto">${plainBreaks(reply.text)}</p></blockquote>`,
  );
  return tags`<li class="note ${status}" data-note="${id}" data-label="${label}" data-reviewer="${reviewer}" style="--label:${LABEL_COLORS[label]}">
<span class="pin${pinNumber === null && ' none'}">${pinNumber}</span><div class="words">
<p class="facts"><bdi class="label">${labelNames[label]}</bdi> ${lastIndex > index && tags`<span>${placeOf(asset, index, lastIndex)}</span> `}${reviewer !== '' && tags`<bdi>${reviewer}</bdi> `}<span class="status">${STATUS_NAMES[status]}</span></p>
<p class="text" dir="auto">${plainBreaks(text)}</p>${answers}
<details class="scripted"><summary>Reply</summary><textarea rows="3" maxlength="${NOTE_TEXT_LIMIT}" dir="auto" aria-label="Reply to ${name}"></textarea></details></div>
<label class="tick"><input type="checkbox" aria-label="Done: ${name}"${status === 'resolved' && ' checked disabled'}></label></li>\n`;
}

export function closing({ script }: PageCode): Html {
  return tags`<p id="nothing" hidden>No notes match. Change the filters to see more.</p></main>
<form id="respond" class="scripted" aria-label="Response"><h2>Send your response</h2>
<p class="facts">Your ticks and replies stay in this browser. Save them as a small file, and send it to whoever sent you this report.</p>
<label for="responder">Your name</label><div class="filters"><input id="responder" maxlength="100" autocomplete="name" dir="auto">
<button class="primary">Save response</button></div><p id="saved" role="status"></p></form>
<script>${new Html(script)}</script></body></html>\n`;
}

import { offerFor } from './dailies';
import { projectOfShot, shotNameOf, suggestName, suggestVersionName } from './shotNames';

const card = (name, fileName = 'clip.mov') => ({ project: { id: name, name }, asset: { fileName } });

test.each([
  ['sh010_v004.mov', 'sh010', 4],
  ['SH010 V12.MP4', 'SH010', 12],
  ['sh010v4.mov', 'sh010', 4],
  ['sh010_v004_comp.mov', 'sh010_comp', 4],
  ['sh010_v002.####.png', 'sh010', 2],
  ['ep_v2_sh010_v003.mov', 'ep_v2_sh010', 3],
  ['v004.mov', '', 4],
  ['nav2.mov', 'nav2', null],
  ['sh010_v2b.mov', 'sh010_v2b', null],
])('%s is version of "%s"', (fileName, shot, version) => {
  expect(shotNameOf(fileName)).toEqual({ shot, version });
});

test('a file belongs to the project of its shot, by the project’s name or its file’s', () => {
  const cards = [card('sh0100'), card('Ball drop', 'sh020_v001.mov'), card('SH010'), card('sh030_v001')];
  const found = (fileName) => projectOfShot(cards, fileName)?.project.name;
  expect(['sh010_v004.mov', 'sh020_v2.mp4', 'sh030_v002.####.png'].map(found)).toEqual([
    'SH010',
    'Ball drop',
    'sh030_v001',
  ]);
  expect(['sh010.mov', 'sh01_v002.mov', 'v002.mov'].map(found)).toEqual([undefined, undefined, undefined]);
});

test('among many picks, a later version joins the earliest', () => {
  const picks = ['a.mov', 'a_v1.mov', 'a_v2.mov', 'a_v2.mp4', 'b_v3.mov'].map((name) => ({ name }));
  expect(picks.map((pick) => offerFor(pick, picks, [])?.earlier.name)).toEqual([
    undefined,
    undefined,
    'a_v1.mov',
    'a_v1.mov',
    undefined,
  ]);
});

test('suggested names are never empty, and never one that is taken', () => {
  const names = ['sh010_v2.mov', 'sh020_v2.mov', 'v3.mov', '####.png', 'cut'].map((name) =>
    suggestName(name, [card('sh020')]),
  );
  expect(names).toEqual(['sh010', 'sh020_v2', 'v3', 'Untitled', 'cut']);
  const siblings = [{ name: 'v4' }, { name: 'Client cut' }];
  expect(['a_v002.mov', 'a_v004.mov', 'a.mov'].map((name) => suggestVersionName(name, siblings))).toEqual([
    'v2',
    'v5',
    'v5',
  ]);
});

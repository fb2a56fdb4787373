import { findPen } from './penFinder';

const AT = { x: 1, y: 2 };

function aFinder() {
  const log: string[] = [];
  const note = (action: string) => (id: number, at?: { kind?: string; pressure?: number }) =>
    void log.push([action, id, at?.kind, at?.pressure].filter((part) => part !== undefined).join(' '));
  return {
    log,
    finder: findPen({ down: note('down'), move: note('move'), up: note('up'), cancel: note('cancel') }, () => 0),
  };
}

it('takes a first touch for the pen, and the palm that follows for a finger', () => {
  const { log, finder } = aFinder();
  finder.down(0, AT);
  finder.began('pen');
  finder.down(1, AT);
  finder.pressed(0.7);
  finder.move(0, AT);
  finder.up(0, AT);
  finder.pressed(0.1);
  finder.move(1, AT);
  expect(log).toEqual(['down 0', 'cancel 0', 'down 0 pen', 'down 1', 'move 0 pen 0.7', 'up 0 pen 0.7', 'move 1']);
});

it('finds a pen that lands beside a palm, and is not misled by its last pressure afterwards', () => {
  const { log, finder } = aFinder();
  finder.down(0, AT);
  finder.down(1, AT);
  finder.pressed(0.4);
  finder.up(1, AT);
  finder.down(1, AT);
  finder.pressed(0.4);
  expect(log).toEqual(['down 0', 'down 1', 'cancel 1', 'down 1 pen 0.4', 'up 1 pen 0.4', 'down 1']);
});

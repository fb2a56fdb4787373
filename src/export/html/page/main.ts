// Runs in the recipient's browser. scripts/prepare/reportPage.mjs bundles it, and every report carries it.
import { all, byId, isTicked, itemOf, type Item } from './elements';
import { applyFilters } from './filters';
import { recall, remember } from './memory';
import { saveResponse } from './response';

const items = all('.note').map(itemOf);
const drawings = byId<HTMLInputElement>('drawings');
const responder = byId<HTMLInputElement>('responder');

function showProgress(): void {
  if (items.length > 0)
    byId('progress').textContent = `${items.filter(({ tick }) => tick.checked).length} of ${items.length} done`;
}

/** The style sheet prints the reply from the attribute, since a text area would cut it short. */
function showAnswer({ element, tick, reply }: Item): void {
  element.classList.toggle('ticked', tick.checked);
  reply.closest<HTMLElement>('.words')!.dataset.reply = reply.value && `Reply: ${reply.value}`;
}

function showDrawings(): void {
  document.body.classList.toggle('clean', !drawings.checked);
}

function restore(): void {
  for (const item of items) {
    item.tick.checked = item.tick.disabled || recall(`tick/${item.id}`) !== '';
    item.reply.value = recall(`reply/${item.id}`);
    if (item.reply.value !== '') item.reply.closest('details')!.open = true;
    showAnswer(item);
  }
  responder.value = recall('responder');
  showDrawings();
  showProgress();
  applyFilters(items);
}

for (const item of items) {
  item.element.addEventListener('input', () => {
    remember(`tick/${item.id}`, isTicked(item) ? 'done' : '');
    remember(`reply/${item.id}`, item.reply.value);
    showAnswer(item);
    showProgress();
  });
}
responder.addEventListener('input', () => remember('responder', responder.value));
drawings.addEventListener('change', showDrawings);
all('header')[0].addEventListener('input', () => applyFilters(items));
byId('print').addEventListener('click', () => print());
byId('respond').addEventListener('submit', (event) => {
  event.preventDefault();
  byId('saved').textContent = saveResponse();
});
// Another tab has changed an answer.
addEventListener('storage', ({ key }) => {
  if (key?.includes(document.body.dataset.report!)) restore();
});
document.body.classList.add('live');
restore();

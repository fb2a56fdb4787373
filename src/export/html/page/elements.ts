/** One note on the page. */
export interface Item {
  id: string;
  element: HTMLElement;
  tick: HTMLInputElement;
  reply: HTMLTextAreaElement;
}

export function byId<T extends HTMLElement>(id: string): T {
  return document.getElementById(id) as T;
}

export function all(selector: string, within: ParentNode = document): HTMLElement[] {
  return Array.from(within.querySelectorAll<HTMLElement>(selector));
}

export function itemOf(element: HTMLElement): Item {
  const [tick, reply] = [element.querySelector('input')!, element.querySelector('textarea')!];
  return { id: element.dataset.note!, element, tick, reply };
}

/** By the recipient. The box of a note that was resolved before the report was made is checked too, and disabled. */
export function isTicked({ tick }: Item): boolean {
  return tick.checked && !tick.disabled;
}

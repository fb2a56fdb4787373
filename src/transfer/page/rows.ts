export interface Row {
  item: HTMLLIElement;
  detail: HTMLElement;
  progress: HTMLProgressElement;
  button: HTMLButtonElement;
}

export function newRow(name: string, detail: string, action: string, onPress: () => void): Row {
  const item = document.querySelector('template')!.content.firstElementChild!.cloneNode(true) as HTMLLIElement;
  const row = {
    item,
    detail: item.querySelector('small')!,
    progress: item.querySelector('progress')!,
    button: item.querySelector('button')!,
  };
  item.querySelector('span')!.textContent = row.progress.ariaLabel = name;
  row.detail.textContent = detail;
  Object.assign(row.button, { textContent: action, ariaLabel: `${action} ${name}`, onclick: onPress });
  return row;
}

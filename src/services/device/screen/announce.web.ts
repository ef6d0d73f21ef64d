// A live region is heard only if it was in the document before its words.
const region = document.body.appendChild(document.createElement('div'));
region.ariaLive = 'polite';
region.dataset.testid = 'announcement';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';

export function announce(words: string): void {
  region.textContent = words;
}

export function getPageElement(elementId: string): HTMLElement {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`dev/public/index.html has no element with id "${elementId}"`);
  }
  return element;
}

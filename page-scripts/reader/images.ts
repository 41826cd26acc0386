import { postEvent } from './postEvent';

/** Narrower images, such as emoji and icons, stay inline and do not open full screen. */
const MIN_LARGE_IMAGE_WIDTH = 160;

export const LARGE_IMAGE_CLASS = 'large';

function createFailureElement(alt: string, message: string): HTMLElement {
  const element = document.createElement('span');
  element.className = 'image-failure';
  const altElement = document.createElement('b');
  altElement.textContent = alt;
  element.append(altElement, message);
  return element;
}

function classifyImage(image: HTMLImageElement) {
  if (image.width < MIN_LARGE_IMAGE_WIDTH) return;
  image.classList.add(LARGE_IMAGE_CLASS);
  image.tabIndex = 0;
}

/** Asks the app for each image as it nears the viewport. The document itself has no network. */
export function createImageController(article: Element) {
  const imagesByUrl = new Map<string, HTMLImageElement[]>();
  const failureElements = new Map<HTMLImageElement, HTMLElement>();

  function requestImage(image: Element) {
    postEvent({ type: 'imageRequest', url: image.getAttribute('data-src') ?? '' });
  }

  function clearFailure(image: HTMLImageElement) {
    failureElements.get(image)?.remove();
    failureElements.delete(image);
    image.hidden = false;
  }

  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target } of entries.filter((entry) => entry.isIntersecting)) {
        observer.unobserve(target);
        requestImage(target);
      }
    },
    { root: document, rootMargin: '200% 100%' }
  );

  for (const image of article.querySelectorAll('img')) {
    image.addEventListener('load', () => classifyImage(image));
    const url = image.dataset.src;
    if (url) {
      imagesByUrl.set(url, [...(imagesByUrl.get(url) ?? []), image]);
      observer.observe(image);
    } else if (image.complete) classifyImage(image);
  }

  return {
    showImage(url: string, dataUri: string) {
      for (const image of imagesByUrl.get(url) ?? []) {
        clearFailure(image);
        image.src = dataUri;
      }
    },

    showFailure(url: string, message: string) {
      for (const image of imagesByUrl.get(url) ?? []) {
        clearFailure(image);
        const failureElement = createFailureElement(image.alt, message);
        failureElements.set(image, failureElement);
        image.hidden = true;
        image.after(failureElement);
      }
    },

    retryImages: () => [...failureElements.keys()].forEach(requestImage),
  };
}

import { API_BASE_PATH } from '../contract.js';

const URL_PREFIX = `${API_BASE_PATH}/photos/`;
const PHOTO_URL = new RegExp(`^${URL_PREFIX}([0-9a-f]+)\\.jpg$`);

export function getFileNames(photoId) {
  return { image: `${photoId}.jpg`, thumbnail: `${photoId}-thumbnail.jpg` };
}

/** The inverse of `getFileNames`. Lower case, because a file system may ignore the case. */
export function parseFileName(fileName) {
  return fileName.toLowerCase().split(/[-.]/)[0];
}

export function getPhotoUrl(photoId) {
  return URL_PREFIX + getFileNames(photoId).image;
}

export function getThumbnailUrl(photoId) {
  return URL_PREFIX + getFileNames(photoId).thumbnail;
}

/** Returns the photo id, or null when `url` is not a photo's URL. */
export function parsePhotoUrl(url) {
  return PHOTO_URL.exec(url)?.[1] ?? null;
}

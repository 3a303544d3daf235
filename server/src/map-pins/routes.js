import { Router } from 'express';

export function createMapPinRouter() {
  return Router();
}

import { Router } from 'express';

export function createMatchingRouter() {
  return Router();
}

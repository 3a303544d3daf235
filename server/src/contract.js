import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** The parsed openapi.yaml. */
export const contract = parse(readFileSync(new URL('../openapi.yaml', import.meta.url), 'utf8'));

export const API_BASE_PATH = contract.servers[0].url;

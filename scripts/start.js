#!/usr/bin/env node
import { serve } from '../backend/serve.js';
import { WEB_FOLDER, buildWebIfStale } from './webBuild.js';

await buildWebIfStale();
await serve({ webFolder: WEB_FOLDER });

import { jsonFile } from '../../content/files';
import type { Preset } from '../../core/devotions/tasbeehPresets';

/** Cut from the downloads. Without them a preset has only its name and meaning. */
export const PRESET_ARABIC = jsonFile<Partial<Record<Preset, string>>>('devotions/presets');

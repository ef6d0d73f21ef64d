import type { Asset } from '../../content/files';

export async function installFont(family: string, asset: Asset): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${asset}")`).load());
}

import type { Driver } from '../browser/driver';
import { findControl } from '../browser/findOnTop';
import { pixelOnMap } from '../browser/pixelOnMap';
import type { Script } from './scripts';

/** A picture of the screen, and how long it stays. */
export type Still = {
  picture: Buffer;
  seconds: number;
  caption: string;
  finger?: { x: number; y: number };
};

/** Acts a script out, taking a picture before each tap and after each other gesture. */
export async function film(app: Driver, script: Script, captions: string[]): Promise<Still[]> {
  const stills: Still[] = [];
  await script.begin(app);

  for (const [index, scene] of script.scenes.entries()) {
    const caption = `${index + 1}. ${captions[index]}`;

    async function hold(seconds: number, finger?: Still['finger']): Promise<void> {
      stills.push({
        picture: await app.page.screenshot({ type: 'jpeg', quality: 95 }),
        seconds,
        caption,
        finger,
      });
    }

    await scene({
      ...app,
      async tap(name) {
        const box = await (await findControl(app.page, name)).boundingBox();
        await hold(1.7, box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : undefined);
        await app.tap(name);
      },
      async tapMap(position) {
        await hold(1.7, await pixelOnMap(app.page, position));
        await app.tapMap(position);
      },
      fill: (label, text) => app.fill(label, text).then(() => hold(1.5)),
      scroll: (pixels) => hold(1.5).then(() => app.scroll(pixels)),
    });
    await hold(stills.at(-1)?.caption === caption ? 1.5 : 3);
  }
  return stills;
}

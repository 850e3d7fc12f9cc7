import sharp from 'sharp';
import {logoVariants} from './logo';
import {writeOutput} from './output';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_CATALOG_DIRECTORY = 'ios/Witmark/Images.xcassets';
const LAUNCH_LOGO_SIZE = 112;

const ANDROID_PIXEL_RATIOS = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const ANDROID_ICONS: [
  type: string,
  name: string,
  svg: string,
  sizeDp: number,
][] = [
  ['mipmap', 'ic_launcher', logoVariants.rounded, 48],
  ['mipmap', 'ic_launcher_background', logoVariants.adaptiveBackground, 108],
  ['mipmap', 'ic_launcher_foreground', logoVariants.adaptiveForeground, 108],
  ['mipmap', 'ic_launcher_monochrome', logoVariants.adaptiveMonochrome, 108],
  ['drawable', 'ic_notification', logoVariants.notification, 24],
  ['drawable', 'launch_logo', logoVariants.rounded, LAUNCH_LOGO_SIZE],
];

async function writePng(
  relativePath: string,
  svg: string,
  size: number,
): Promise<void> {
  const image = sharp(Buffer.from(svg)).resize(size, size).png();
  await writeOutput(relativePath, await image.toBuffer());
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, pixelRatio] of Object.entries(ANDROID_PIXEL_RATIOS)) {
    for (const [type, name, svg, sizeDp] of ANDROID_ICONS) {
      await writePng(
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        svg,
        sizeDp * pixelRatio,
      );
    }
  }
}

async function writeIosIcons(): Promise<void> {
  const iconDirectory = `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset`;
  // App Store Connect rejects a primary icon that has an alpha channel.
  const opaqueIcon = sharp(Buffer.from(logoVariants.square)).removeAlpha();
  await writeOutput(
    `${iconDirectory}/AppIcon.png`,
    await opaqueIcon.png().toBuffer(),
  );
  await writePng(`${iconDirectory}/AppIconDark.png`, logoVariants.mark, 1024);
  for (const pixelRatio of [2, 3]) {
    await writePng(
      `${IOS_CATALOG_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${pixelRatio}x.png`,
      logoVariants.rounded,
      LAUNCH_LOGO_SIZE * pixelRatio,
    );
  }
}

export async function writeIcons(): Promise<void> {
  await writeAndroidIcons();
  await writeIosIcons();
}

import {parseArgs} from 'node:util';

export interface Device {
  size: string;
  viewport: {width: number; height: number};
  insets: {top: number; bottom: number};
}

export type ColorScheme = 'light' | 'dark';

export interface Options {
  namePrefixes: string[];
  devices: Device[];
  colorSchemes: ColorScheme[];
  isMotionReduced: boolean;
  metroUrl: string | undefined;
}

const devices: Device[] = [
  {
    size: '390x844',
    viewport: {width: 390, height: 844},
    insets: {top: 47, bottom: 34},
  },
  {
    size: '320x568',
    viewport: {width: 320, height: 568},
    insets: {top: 20, bottom: 0},
  },
];

const colorSchemes: ColorScheme[] = ['light', 'dark'];

/** Returns the choice that `value` names, or all of them without a value. */
function selectChoices<Choice extends string>(
  optionName: string,
  value: string | undefined,
  choices: Choice[],
): Choice[] {
  const selected = choices.filter(choice => !value || choice === value);
  if (selected.length === 0) {
    throw new Error(
      `${optionName} is "${value}"; expected ${choices.join(' or ')}`,
    );
  }
  return selected;
}

export function parseOptions(): Options {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'reduced-motion': {type: 'boolean', default: false},
      scheme: {type: 'string'},
      size: {type: 'string'},
      url: {type: 'string'},
    },
  });
  const sizes = selectChoices(
    '--size',
    values.size,
    devices.map(({size}) => size),
  );
  return {
    namePrefixes: positionals.length > 0 ? positionals : [''],
    devices: devices.filter(({size}) => sizes.includes(size)),
    colorSchemes: selectChoices('--scheme', values.scheme, colorSchemes),
    isMotionReduced: values['reduced-motion'],
    metroUrl: values.url,
  };
}

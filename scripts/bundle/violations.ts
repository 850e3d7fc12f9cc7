const maxBytecodeBytes = 6_000_000;
const developmentModulePattern =
  /^dev\/|(^|\/)node_modules\/react-native-web\//;

interface Bundle {
  /** Relative to the repository, with forward slashes. */
  modulePaths: string[];
  bytecodeBytes: number;
}

/** Lists the reasons why `bundle` must not be released. */
export function findBundleViolations(bundle: Bundle): string[] {
  const violations = bundle.modulePaths
    .filter(modulePath => developmentModulePattern.test(modulePath))
    .map(modulePath => `contains the development module ${modulePath}`);
  if (bundle.bytecodeBytes > maxBytecodeBytes) {
    violations.push(
      `has ${bundle.bytecodeBytes} bytes of bytecode; the limit is ${maxBytecodeBytes}`,
    );
  }
  return violations;
}

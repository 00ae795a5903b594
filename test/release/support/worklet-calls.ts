import ts from "typescript";

/** Library functions that exist on the UI thread. Check the library's source before adding one. */
const ON_THE_UI_THREAD = [
  "get",
  "set",
  "withTiming",
  "clamp",
  "scheduleOnRN",
  "activate",
  "fail",
  "end",
];
const HOOKS_THAT_TAKE_A_WORKLET = /^(useAnimated\w+|useDerivedValue|useFrameCallback)$/;

function descendantsOf(node, found = []) {
  node.forEachChild((child) => {
    found.push(child);
    descendantsOf(child, found);
  });
  return found;
}

const nameOf = ({ expression }) => (expression.name ?? expression).getText();
const homeOf = (declaration) => declaration?.getSourceFile().fileName ?? "";

/**
 * A browser runs worklets on the main thread, where any call works. On a phone, a worklet that calls
 * an ordinary function crashes. Returns each file's number of worklets, and the calls of that kind.
 */
export function inspectWorklets(extraFiles = []) {
  const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  const program = ts.createProgram([...fileNames, ...extraFiles], options);
  const checker = program.getTypeChecker();
  const functionBehind = (node) =>
    checker.getTypeAtLocation(node).getNonNullableType().getCallSignatures()[0]?.declaration;

  function isWorklet(node) {
    if (!ts.isFunctionLike(node) || !node.body) return false;
    if (node.body.statements?.[0]?.expression?.text === "worklet") return true;
    const call = node.parent;
    if (!ts.isCallExpression(call)) return false;
    const isGestureCallback = homeOf(functionBehind(call.expression)).includes("gesture-handler");
    return isGestureCallback || HOOKS_THAT_TAKE_A_WORKLET.test(nameOf(call));
  }

  function canRun(name, declaration) {
    if (/typescript\/lib\/lib\.es/.test(homeOf(declaration))) return true;
    if (homeOf(declaration).includes("node_modules")) return ON_THE_UI_THREAD.includes(name);
    return ts.findAncestor(declaration, isWorklet) !== undefined;
  }

  function faultsOf(call) {
    // A function that is passed on, as to `map`, is called too.
    const passed = nameOf(call) === "scheduleOnRN" ? [] : call.arguments.filter(functionBehind);
    return [call.expression, ...passed]
      .filter((expression) => !canRun(nameOf({ expression }), functionBehind(expression)))
      .map((expression) => expression.getText());
  }

  return program.getRootFileNames().map((file) => {
    const nodes = descendantsOf(program.getSourceFile(file));
    const calls = nodes.filter(
      (node) => ts.isCallExpression(node) && ts.findAncestor(node, isWorklet),
    );
    return { file, worklets: nodes.filter(isWorklet).length, faults: calls.flatMap(faultsOf) };
  });
}

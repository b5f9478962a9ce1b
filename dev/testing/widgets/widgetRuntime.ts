import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { Platform } from 'react-native';

import { dependencies } from '../../../package.json';

export interface WidgetNode {
  type: string;
  props: Record<string, unknown> & { children?: unknown; modifiers?: Record<string, unknown>[] };
}

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** A subset of the views that the native renderers draw. They silently drop a view that they do not know. */
const RENDERED_VIEW_TYPES = Platform.select({
  android: ['Column', 'Row', 'Spacer', 'Text', 'LinearProgressIndicator'],
  default: [
    ...['HStack', 'VStack', 'ZStack', 'Spacer', 'Text', 'Image', 'Rectangle', 'Progress', 'Gauge'],
    'AccessoryWidgetBackground',
  ],
}).map((name) => `${name}View`);

/** Builds the JavaScript runtime that the native build embeds in the widget extension, once for each version. */
function loadRuntimeSource(): string {
  const fileName = `${Platform.OS}-${dependencies['expo-widgets']}-${dependencies['@expo/ui']}.js`;
  const bundlePath = path.join(PROJECT_ROOT, 'node_modules/.cache/widget-runtime', fileName);
  if (!existsSync(bundlePath)) {
    const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
    // Jest workers can build at the same time.
    const temporaryPath = `${bundlePath}.${process.pid}`;
    execFileSync(process.execPath, [scriptPath, PROJECT_ROOT, Platform.OS, temporaryPath], {
      env: { ...process.env, NODE_ENV: 'production' },
    });
    renameSync(temporaryPath, bundlePath);
  }
  return readFileSync(bundlePath, 'utf8');
}

const runtime = createContext({ console });
runInContext(loadRuntimeSource(), runtime);

/** Returns every view of `tree`, which is a view, a list of views or a map of sections. */
export function listNodes(tree: unknown): WidgetNode[] {
  if (typeof tree !== 'object' || tree === null) return [];
  if (!('type' in tree)) return Object.values(tree).flatMap(listNodes);
  const node = tree as WidgetNode;
  return [node, ...listNodes(node.props.children)];
}

/** Evaluates a compiled `layout` as the extension does. Throws on an undefined identifier or an unknown view. */
export function renderLayout(layout: string, props: object, environment: object): Record<string, unknown> {
  const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
  const tree = JSON.parse(runInContext(`__expoWidgetLayout = (${layout}); JSON.stringify(${call})`, runtime));
  const unknownNode = listNodes(tree).find(({ type }) => !RENDERED_VIEW_TYPES.includes(type));
  if (unknownNode) {
    throw new Error(`View type ${unknownNode.type} is not in RENDERED_VIEW_TYPES`);
  }
  return tree;
}

/** Joins the texts and accessibility labels of `tree`. A date that the system formats appears in ISO 8601. */
export function getText(tree: unknown): string {
  return listNodes(tree)
    .flatMap(({ props }) => [
      props.text,
      typeof props.date === 'number' && new Date(props.date).toISOString(),
      props.modifiers?.find(({ $type }) => $type === 'accessibilityLabel')?.label,
    ])
    .filter(Boolean)
    .join(' | ');
}

export function getLinkUrls(tree: unknown): unknown[] {
  return listNodes(tree)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === 'widgetURL' || $type === 'openURL')
    .map(({ url }) => url);
}

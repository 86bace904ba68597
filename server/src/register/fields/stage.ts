import { type Conditions, type Figure, figuresIn, statedFigures } from '../text/figures';
import { sentencesOf } from '../text/sentences';
import { spanningWindow, type StageWindow } from '../text/stageWindows';

const code = String.raw`\d\d?(?![\d%ªº]|[.,]\d|a\b| ?(?:%|hojas|dias|aplicaci|cm|l/|kg))`;
const scale = String.raw`b[bc]{1,2}h(?: \(cultivo\)| del cultivo)?[ :(=-]*(?:(?:de|entre|desde) )?`;
/** `BBCH 12`, `BBCH<71`, `BBCH 12-39`, `BBCH 13-14 a 85`, or the second half of `BBCH 19-59 y 71-99`. */
const stages = new RegExp(
  String.raw`(?:${scale}|(?=\d\d ?-)(?<=ch.{0,15}\d ?- ?\d\d(?:,| [yo]) ))(?<sign>[<>≤≥]=?|hasta)? ?(?<from>${code})(?:(?: ?[-/] ?(?:bbch ?)?| (?:al?|hasta(?: el)?) | y (?!\d+ ?-))(?<to>${code}))*`,
  'g',
);

const weeds = String.raw`(?:malas? hierbas?|adventicias|malezas?)`;
const ofWeedsBefore = new RegExp(String.raw`${weeds}(?: (?:en|entre|durante|hasta|con))?[ :(]*$`);
const ofWeedsAfter = new RegExp(String.raw`^\)? de (?:las? )?${weeds}`);
const notARule = /meliferos|\b(consultar|riesgo de|fallo del cultivo|cuando se trate|a punto de)\b/;
const bothSettings = /aire libre.*invernadero/;
const othersComeEarlier = /\banterior(\/?es)? a dicho momento/;
/** Another time to treat, or a start before winter, that has no code. */
const anotherWay =
  /\bo bien\b|\bdesde\b.*\b(otono|cosecha|caida de (las )?hojas?)\b.*\bhasta\b(?!.*\($)/;

const forbidding = /\bno (se |debe )*(aplic|trat|utiliz|us|realiz)\w+(?! mas de)\b/;
const avoidingFlower = /\b(evit\w+|excepto)\b.*floracion/;
const direction =
  /\b(?:(?<start>desde|a partir|entre|despues|tras|posterioridad)|(?<end>hasta|antes|mas tarde|menor|inferior|sobrepasar|ultimo tratamiento))\b/g;
const justBefore = /\b(antes del?|(menor|inferior) a)( (el |la )?(estadio|estado|etapa))? $/;
const justAfter = /\bdespues del?( (estadio|estado))? $/;
const firstOccasion = /\b(cuando|aparicion|primera aplicacion)\b/;
const goesOnUntil = /^\W*hasta\b/;
const joinsTwoEnds = /^[^a-z]*(-|al?\b)|\bhasta\b|\b(al?|y antes del?)( estadio)? $/;
/** "From BBCH 12-13" is a loose start, but "from BBCH 13-85" is a whole window. */
const widestLooseEnd = 3;

/** By the column, or else by the conditions. Several windows become the one that spans them. */
export function readStage(
  column: string,
  conditions: Conditions,
): { window: StageWindow; quote?: string } {
  const inColumn = stagesIn({ ...conditions, use: sentencesOf(column), product: [] });
  const columnWindows = windowsOf(inColumn);
  if (columnWindows.length > 0) return { window: spanningWindow(columnWindows) };

  const isPartial = conditions.use.some(({ text }) => othersComeEarlier.test(text));
  const stated = isPartial ? [] : stagesIn(conditions);
  const windows = windowsOf(stated);
  const quotes = new Set(windows.length > 0 ? stated.map(({ quote }) => quote) : []);
  return { window: spanningWindow(windows), quote: [...quotes].join(' ') };
}

function stagesIn(conditions: Conditions): Figure[] {
  const stated = statedFigures(conditions, stages, isOfCrop);
  if (stated.length > 0) return stated;

  // In "by tractor (open air) or by hand (greenhouse) from BBCH 12" the settings are the sprayers'.
  return figuresIn(conditions.use, stages).filter(
    (figure) => isOfCrop(figure) && bothSettings.test(figure.before),
  );
}

function isOfCrop({ sentence, before, after }: Figure): boolean {
  return !ofWeedsBefore.test(before) && !ofWeedsAfter.test(after) && !notARule.test(sentence);
}

function windowsOf(figures: Figure[]): StageWindow[] {
  const windows: StageWindow[] = [];

  for (const [index, figure] of figures.entries()) {
    const previous = figures[index - 1];
    const follows =
      previous?.sentence === figure.sentence && previous.before.length < figure.before.length;
    const lead = leadOf(figure, follows ? previous : undefined);
    const window = forbidding.test(lead) ? leftByBan(figure, lead) : windowOf(figure, lead);
    if (window === null) continue;

    const open = follows && !forbidding.test(lead) ? windows.at(-1) : undefined;
    if (open && isEndOf(open, figure, lead)) open.stageMax = window.stageMax ?? window.stageMin;
    else if (windows.length === 0 || !forbidding.test(lead)) windows.push(window);
  }
  const hasUncodedWay = windows.length === 1 && anotherWay.test(figures[0]?.before ?? '');
  return hasUncodedWay ? [] : windows;
}

/** The words since the stage before, without the descriptions in brackets. */
function leadOf({ sentence, before }: Figure, previous: Figure | undefined): string {
  const start = previous ? sentence.length - previous.after.length : 0;
  return before.slice(start).replace(/\((?:[^()]|\([^()]*\))*\)/g, '');
}

function isEndOf(open: StageWindow, figure: Figure, lead: string): boolean {
  if (open.stageMin === null) return false;
  if (goesOnUntil.test(lead)) return true;
  if (!isOneStage(figure) || /\b(desde|entre|a partir)\b/.test(lead)) return false;
  if (open.stageMax === null) return /\b(y|antes)\b/.test(lead) || joinsTwoEnds.test(lead);
  return Math.abs(open.stageMax - open.stageMin) <= widestLooseEnd && joinsTwoEnds.test(lead);
}

function isOneStage(figure: Figure): boolean {
  const [from, to] = codesOf(figure);
  return Math.abs(to - from) <= widestLooseEnd;
}

function codesOf({ groups: { from, to } }: Figure): [number, number] {
  return [Number(from), Number(to ?? from)];
}

function windowOf(figure: Figure, lead: string): StageWindow | null {
  const [from, to] = codesOf(figure);
  const { sign = /[<>≤≥](?= ?$)/.exec(lead)?.[0] ?? '' } = figure.groups;
  const isFlowering = from >= 60 && to <= 69 && from <= to;
  if (isFlowering && [avoidingFlower, forbidding].some((ban) => ban.test(figure.before)))
    return null;

  const isLooseEnd = isOneStage(figure) && /\b(hasta|a partir del?)( el)? $/.test(lead);
  if (from !== to && !isLooseEnd) return { stageMin: from, stageMax: to };

  if (sign === '<' || justBefore.test(lead)) return until(to - 1);
  if (sign === '>' || justAfter.test(lead)) return since(from + 1);
  if (sign !== '') return /[>≥]/.test(sign) ? since(from) : until(to);

  if (goesOnUntil.test(figure.after) || figure.after.startsWith(' en adelante')) return since(from);
  const words = [...lead.matchAll(direction)].at(-1)?.groups;
  if (words) return words.start ? since(from) : until(to);
  return firstOccasion.test(lead) ? since(from) : { stageMin: from, stageMax: to };
}

/** "Not after BBCH 39" leaves a window. "Not between BBCH 40 and 49" leaves none that can be held. */
function leftByBan(figure: Figure, lead: string): StageWindow | null {
  const [from, to] = codesOf(figure);
  if (figure.groups.sign === '>' || /despues|mas tarde|mas alla/.test(lead)) return until(to);
  if (/a partir del? $/.test(lead)) return until(from - 1);
  return figure.groups.sign === '<' || justBefore.test(lead) ? since(from) : null;
}

function since(stage: number): StageWindow {
  return { stageMin: Math.min(stage, 99), stageMax: null };
}

function until(stage: number): StageWindow {
  return stage > 0 ? { stageMin: null, stageMax: stage } : { stageMin: 0, stageMax: 0 };
}

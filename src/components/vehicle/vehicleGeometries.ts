export type VehicleShape =
  'convertible' | 'coupe' | 'hatchback' | 'minivan' | 'pickup' | 'sedan' | 'suv' | 'van' | 'wagon';

interface Point {
  x: number;
  y: number;
}

/** One vehicle in profile, facing right. Strings are SVG path data in `VIEW_BOX` coordinates. */
export interface VehicleGeometry {
  body: string;
  sideGlass?: string;
  pillars?: string;
  /** The windshield, and the rear window or bed rail. */
  tintedPanels: string;
  interior?: string;
  roofRail?: string;
  shoulderLine: string;
  doorSeams: string;
  headlight: string;
  taillight: string;
  grille: string;
  sillY: number;
  hasCladding: boolean;
  wheelWell: Point & { width: number; height: number };
  wheels: { rearX: number; frontX: number; y: number; radius: number };
  handles: Point[];
  mirror: Point;
}

export const VIEW_BOX = { y: 20, width: 480, height: 180 };

export const VEHICLE_GEOMETRIES: Record<VehicleShape, VehicleGeometry> = {
  convertible: {
    body: 'M50 165 C36 162 27 153 26 142 L28 122 L31 110 L27 102 C60 98 104 96 140 99 C190 106 250 107 300 106 L252 72 L258 69 L318 103 C368 104 420 111 447 124 C455 128 458 135 457 143 L455 162 L458 170 L406.6 170 A39 39 0 1 0 337.4 170 L156.6 170 A39 39 0 1 0 87.4 170Z',
    tintedPanels: 'M258 69 L318 103 L310 105Z',
    interior:
      'M182 106 L178 88 C177 80 190 78 193 86 L200 107Z M108 98 C116 90 140 90 152 101Z M262 107 L256 94 L260 92 L268 107Z',
    shoulderLine: 'M34 114 C120 104 290 120 420 119',
    doorSeams: 'M172 104 C170 126 176 148 188 162 M304 108 C312 124 314 144 312 162',
    headlight: 'M414 118 C428 119 444 124 453 131 L449 135 C434 133 422 127 414 118Z',
    taillight: 'M31 110 L62 109 C56 116 44 120 28 121Z',
    grille: 'M432 148 L457 144 L455 162 L438 163Z',
    sillY: 165,
    hasCladding: false,
    wheelWell: { x: 83, y: 113, width: 328, height: 60 },
    wheels: { rearX: 122, frontX: 372, y: 152, radius: 34 },
    handles: [{ x: 182, y: 115 }],
    mirror: { x: 276, y: 100 },
  },
  coupe: {
    body: 'M50 165 C36 162 27 153 26 142 L28 122 L31 110 L27 101 C42 101 54 100 64 98 C104 82 142 68 186 65 C212 64 234 65 250 69 C274 76 296 91 318 103 C368 104 420 111 447 124 C455 128 458 135 457 143 L455 162 L458 170 L406.6 170 A39 39 0 1 0 337.4 170 L156.6 170 A39 39 0 1 0 87.4 170Z',
    sideGlass:
      'M122 98 C142 84 166 74 192 72 C214 71 232 72 246 76 C264 83 282 94 296 106 C240 107 180 105 136 103 C128 102 124 101 122 98Z',
    pillars: 'M172 70 L178 70 L176 108 L168 108Z',
    tintedPanels:
      'M252 70 C276 78 296 91 318 103 L307 105 C290 91 272 79 252 70Z M76 94 C104 83 128 74 156 69 C132 78 112 87 94 97Z',
    shoulderLine: 'M34 114 C120 104 290 120 420 119',
    doorSeams: 'M172 106 C170 126 176 148 188 162 M304 108 C312 124 314 144 312 162',
    headlight: 'M414 118 C428 119 444 124 453 131 L449 135 C434 133 422 127 414 118Z',
    taillight: 'M31 110 L62 109 C56 116 44 120 28 121Z',
    grille: 'M432 148 L457 144 L455 162 L438 163Z',
    sillY: 165,
    hasCladding: false,
    wheelWell: { x: 83, y: 113, width: 328, height: 60 },
    wheels: { rearX: 122, frontX: 372, y: 152, radius: 34 },
    handles: [{ x: 182, y: 115 }],
    mirror: { x: 276, y: 100 },
  },
  hatchback: {
    body: 'M68 165 C56 163 48 155 47 144 L48 126 C50 118 51 110 54 102 C62 90 72 78 82 69 L76 63 C120 54 196 52 240 58 C268 65 298 84 326 99 C364 102 400 110 422 121 C431 126 435 133 435 142 L434 158 C433 164 428 168 420 168 L390.2 168 A37 37 0 1 0 321.8 168 L152.2 168 A37 37 0 1 0 83.8 168Z',
    sideGlass:
      'M108 94 C114 82 124 70 138 66 C170 61 208 61 234 66 C258 73 282 88 302 103 C240 103 170 101 116 98 C110 98 107 97 108 94Z',
    pillars: 'M192 58 L202 58 L208 106 L194 106Z',
    tintedPanels:
      'M242 59 C270 67 298 84 326 99 L314 101 C292 84 268 70 242 59Z M82 70 L100 70 C90 80 80 90 74 98 L57 98 C64 88 72 79 82 70Z',
    shoulderLine: 'M56 116 C140 108 290 116 396 118',
    doorSeams:
      'M201 103 C204 124 204 142 202 160 M304 104 C311 122 311 142 308 160 M116 98 C122 106 140 112 150 124 C158 136 162 148 164 160',
    headlight: 'M388 115 C404 116 420 121 430 129 L426 133 C410 131 396 125 388 115Z',
    taillight: 'M53 104 L88 104 C82 112 68 116 50 116Z',
    grille: 'M410 146 L435 142 L434 157 L416 159Z',
    sillY: 163,
    hasCladding: false,
    wheelWell: { x: 81, y: 117, width: 312, height: 54 },
    wheels: { rearX: 118, frontX: 356, y: 154, radius: 32 },
    handles: [
      { x: 134, y: 107 },
      { x: 212, y: 112 },
    ],
    mirror: { x: 282, y: 97 },
  },
  minivan: {
    body: 'M38 163 C26 161 18 152 17 140 L18 116 C19 104 20 96 23 86 C28 72 36 58 44 47 L38 40 C100 31 226 29 276 37 C308 46 344 72 374 90 C406 94 436 103 453 114 C461 120 464 128 464 138 L463 156 C462 163 457 167 449 167 L417.3 167 A38 38 0 1 0 346.7 167 L147.3 167 A38 38 0 1 0 76.7 167Z',
    sideGlass:
      'M54 80 C58 66 66 50 80 46 C136 40 228 39 270 45 C298 54 326 75 350 94 C260 94 140 89 60 86 C55 86 53 84 54 80Z',
    pillars:
      'M230 36 L242 36 L248 98 L232 98Z M128 38 L140 38 L134 92 L120 92Z M318 66 L322 68 L322 98 L317 98Z',
    tintedPanels:
      'M278 38 C310 48 344 72 374 90 L362 92 C334 70 306 51 278 38Z M44 48 L56 48 C48 60 42 72 38 84 L24 84 C29 71 36 59 44 48Z',
    shoulderLine: 'M24 110 C130 106 300 114 424 112',
    doorSeams:
      'M240 93 C243 116 243 140 241 159 M332 95 C338 116 336 140 333 159 M128 89 C132 104 146 114 152 126 C157 136 160 148 160 159 M50 96 L130 98',
    headlight: 'M414 104 C432 106 448 112 459 122 L456 127 C438 124 424 116 414 104Z',
    taillight: 'M22 90 L48 91 C44 100 34 105 19 105Z',
    grille: 'M440 143 L464 139 L463 155 L446 157Z',
    sillY: 162,
    hasCladding: false,
    wheelWell: { x: 74, y: 115, width: 346, height: 55 },
    wheels: { rearX: 112, frontX: 382, y: 153, radius: 33 },
    handles: [
      { x: 216, y: 104 },
      { x: 250, y: 105 },
    ],
    mirror: { x: 318, y: 87 },
  },
  pickup: {
    body: 'M20 150 L10 146 L10 130 L14 128 L14 84 C14 81 16 80 19 80 L158 80 L164 42 C165 36 169 33 176 33 C216 31 268 31 296 35 C314 42 336 62 354 77 C392 78 432 81 456 87 C464 89 467 94 467 102 L468 126 L471 128 L470 148 C469 153 464 157 456 157 L432.4 157 A41 41 0 1 0 351.6 157 L148.4 157 A41 41 0 1 0 67.6 157Z',
    sideGlass:
      'M180 46 C181 42 183 41 187 41 C222 39 264 39 290 43 C306 51 322 67 336 82 L336 88 L300 88 L294 82 L182 80 C178 80 177 78 177 75Z',
    pillars: 'M238 36 L250 36 L252 90 L238 90Z',
    tintedPanels:
      'M298 36 C316 44 336 62 354 77 L345 79 C330 62 314 47 298 36Z M16 78 L158 78 L158 83 L14 83Z',
    shoulderLine: 'M30 96 C150 94 320 100 436 97',
    doorSeams:
      'M245 82 L245 146 M340 88 C344 106 344 128 342 146 M170 80 L170 146 M160 80 L160 150',
    headlight: 'M440 93 L466 96 L467 116 L454 116 L453 104 L442 102Z',
    taillight: 'M14 88 L27 88 L27 112 L14 116Z',
    grille: 'M440 128 L471 128 L470 146 L444 146Z',
    sillY: 145,
    hasCladding: true,
    wheelWell: { x: 67, y: 109, width: 366, height: 51 },
    wheels: { rearX: 108, frontX: 392, y: 150, radius: 36 },
    handles: [
      { x: 180, y: 95 },
      { x: 256, y: 96 },
    ],
    mirror: { x: 314, y: 76 },
  },
  sedan: {
    body: 'M44 164 C30 162 21 153 20 142 L21 124 C22 116 24 110 25 104 L23 98 C36 96 52 95 66 92 C98 76 128 62 172 58 C206 55 240 56 264 61 C290 68 318 86 344 100 C384 102 424 110 448 121 C457 126 461 133 461 142 L460 158 C459 164 454 168 446 168 L410.9 168 A38 38 0 1 0 341.1 168 L154.9 168 A38 38 0 1 0 85.1 168Z',
    sideGlass:
      'M102 95 C120 80 146 68 178 65 C208 63 238 63 258 68 C280 75 302 89 320 103 C250 103 170 100 112 98 C106 98 102 97 102 95Z',
    pillars: 'M212 60 L222 60 L228 106 L214 106Z M138 70 L142 68 L138 102 L134 102Z',
    tintedPanels:
      'M266 62 C292 70 318 86 344 100 L332 102 C312 86 290 72 266 62Z M70 91 C96 78 116 68 142 62 C120 72 102 82 86 93Z',
    shoulderLine: 'M30 110 C130 106 300 116 420 118',
    doorSeams:
      'M221 103 C224 124 224 142 222 160 M322 104 C330 122 330 142 326 160 M128 99 C132 106 146 112 154 124 C162 136 166 148 168 160',
    headlight: 'M414 115 C430 116 446 121 456 129 L452 133 C436 131 422 125 414 115Z',
    taillight: 'M24 106 L62 106 C56 113 40 117 22 117Z',
    grille: 'M436 146 L461 142 L460 157 L442 159Z',
    sillY: 163,
    hasCladding: false,
    wheelWell: { x: 82, y: 115, width: 332, height: 56 },
    wheels: { rearX: 120, frontX: 376, y: 153, radius: 33 },
    handles: [
      { x: 142, y: 108 },
      { x: 232, y: 112 },
    ],
    mirror: { x: 300, y: 97 },
  },
  suv: {
    body: 'M48 157 C34 154 26 146 25 134 L26 114 C28 104 28 94 31 85 C40 72 50 59 60 49 L52 42 C110 33 210 31 254 37 C280 44 308 65 332 81 C376 83 420 89 444 99 C453 103 457 111 457 122 L457 144 C456 153 450 160 440 162 L409.9 162 A42 42 0 1 0 330.1 162 L157.9 162 A42 42 0 1 0 78.1 162Z',
    sideGlass:
      'M76 72 C84 60 94 49 108 46 C150 41 214 40 248 45 C270 52 292 69 310 85 C240 86 160 84 104 81 C90 80 74 78 76 72Z',
    pillars: 'M204 38 L215 38 L221 90 L206 90Z M126 40 L136 40 L128 86 L116 86Z',
    tintedPanels:
      'M256 38 C282 46 308 65 332 81 L321 83 C300 65 280 50 256 38Z M60 50 L78 50 C68 60 58 71 51 81 L34 81 C42 70 50 60 60 50Z',
    roofRail: 'M84 38 C90 33 130 31 170 30.5 C200 30 230 31 236 35',
    shoulderLine: 'M34 100 C130 92 300 102 416 100',
    doorSeams:
      'M214 86 C217 108 217 130 215 150 M312 87 C319 106 319 130 316 150 M122 83 C128 94 146 102 156 116 C163 126 167 138 168 150',
    headlight: 'M408 96 C424 96 442 100 454 108 L452 114 C434 113 418 107 408 96Z',
    taillight: 'M30 88 L72 88 C66 96 48 100 28 100Z',
    grille: 'M436 126 L457 122 L457 142 L442 143Z',
    sillY: 150,
    hasCladding: true,
    wheelWell: { x: 76, y: 107, width: 336, height: 58 },
    wheels: { rearX: 118, frontX: 370, y: 149, radius: 37 },
    handles: [
      { x: 138, y: 93 },
      { x: 225, y: 97 },
    ],
    mirror: { x: 288, y: 78 },
  },
  van: {
    body: 'M30 160 L18 156 L18 138 L22 136 L23 84 L28 38 C29 30 34 26 44 26 L286 26 C310 26 326 30 338 39 C356 54 374 72 392 87 C418 91 440 98 453 107 C460 112 463 120 463 130 L463 153 C462 160 457 164 449 164 L422.1 164 A39 39 0 1 0 347.9 164 L155.1 164 A39 39 0 1 0 80.9 164Z',
    sideGlass:
      'M40 47 C40 44 42 43 45 43 L318 43 C324 43 328 45 332 49 C346 62 359 77 370 94 L340 95 L286 87 L41 86 C38 86 37 84 37 82Z',
    pillars:
      'M154 40 L168 40 L168 90 L154 90Z M264 40 L280 40 L280 90 L264 90Z M343 58 L348 62 L348 98 L343 98Z',
    tintedPanels: 'M338 40 C356 54 374 72 392 87 L382 90 C366 71 349 53 332 41Z',
    shoulderLine: 'M26 100 C140 98 310 102 420 105',
    doorSeams:
      'M161 34 L161 108 C161 122 168 132 168 153 M272 34 L272 153 M161 34 L312 34 M366 97 C346 108 336 128 335 153 M52 93 L161 93',
    headlight: 'M418 98 C434 100 449 107 459 116 L457 123 C440 121 426 112 418 98Z',
    taillight: 'M23 92 L33 92 L33 126 L22 128Z',
    grille: 'M440 135 L463 131 L463 151 L445 152Z',
    sillY: 153,
    hasCladding: true,
    wheelWell: { x: 79, y: 113, width: 345, height: 54 },
    wheels: { rearX: 118, frontX: 385, y: 152, radius: 34 },
    handles: [
      { x: 247, y: 107 },
      { x: 281, y: 107 },
    ],
    mirror: { x: 346, y: 87 },
  },
  wagon: {
    body: 'M44 164 C30 162 22 153 21 142 L22 124 C24 116 25 108 28 100 C38 88 48 77 60 68 L54 62 C110 54 216 52 262 59 C290 66 318 85 344 100 C384 102 424 110 448 121 C457 126 461 133 461 142 L460 158 C459 164 454 168 446 168 L410.9 168 A38 38 0 1 0 341.1 168 L154.9 168 A38 38 0 1 0 85.1 168Z',
    sideGlass:
      'M66 93 C76 81 88 70 104 67 C150 62 222 61 256 67 C280 74 302 89 320 103 C250 103 150 100 72 97 C66 97 64 96 66 93Z',
    pillars: 'M212 58 L222 58 L228 106 L214 106Z M134 60 L142 60 L136 102 L126 102Z',
    tintedPanels:
      'M264 60 C292 68 318 86 344 100 L332 102 C312 86 290 71 264 60Z M60 69 L76 69 C66 79 56 88 48 97 L31 97 C40 86 50 77 60 69Z',
    roofRail: 'M84 59 C90 54 130 52 170 51.5 C205 51 234 52 240 56',
    shoulderLine: 'M30 112 C130 106 300 116 420 118',
    doorSeams:
      'M221 103 C224 124 224 142 222 160 M322 104 C330 122 330 142 326 160 M128 99 C132 106 146 112 154 124 C162 136 166 148 168 160',
    headlight: 'M414 115 C430 116 446 121 456 129 L452 133 C436 131 422 125 414 115Z',
    taillight: 'M27 104 L64 104 C58 111 42 115 24 115Z',
    grille: 'M436 146 L461 142 L460 157 L442 159Z',
    sillY: 163,
    hasCladding: false,
    wheelWell: { x: 82, y: 115, width: 332, height: 56 },
    wheels: { rearX: 120, frontX: 376, y: 153, radius: 33 },
    handles: [
      { x: 142, y: 108 },
      { x: 232, y: 112 },
    ],
    mirror: { x: 300, y: 97 },
  },
};

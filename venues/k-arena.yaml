name: Kアリーナ横浜 | K-Arena Yokohama
reading: けーありーなよこはま
aliases: [Kアリーナ, Kアリ, ケーアリーナ, K-Arena]
city: 横浜・みなとみらい | Minato Mirai, Yokohama
kind: concert
dataVersion: 1
fingerprints: [031daa610385]

ticket:
  example: LEVEL 5 510ゲート 22列 199番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-11
  note: >-
    LEVEL 1の配置は公演により変わります。高さは公式の断面図をもとにした±1mほどの推定です。
    | The plan of Level 1 changes with the show. Heights derive from the official section and are good to about 1 m.
# 20,033 less the VIP boxes and wheelchair places.
published: { seats: 19893, layout: end }
axes: { x: right, y: back }
middle: 0,16

# Some fans call the three stands 1階, 2階 and 3階, and others 3階, 5階 and 7階.
levels:
  arena: LEVEL 1 | Level 1 | L1, アリーナ, 1階
  l3: LEVEL 3 | Level 3 | L3, ロアースタンド, ロワースタンド, ロアー, ロワー, Lower Stand, スタンド, 1階, 3階
  l5: LEVEL 5 | Level 5 | L5, ミドルスタンド, ミドル, Middle Stand, スタンド, 2階
  l7: LEVEL 7 | Level 7 | L7, アッパースタンド, アッパー, Upper Stand, スタンド, 3階, 天井席
zones:
  balcony: バルコニー | Balcony

building:
  rim: -40,-16 40,-16
  wallTop: 42
  wallColour: '#8d8880'
  floorColour: '#7c7973'
  seatColour: '#3e5578'
  roof: { shape: flat, pattern: panels, eave: 42, apex: 42, colour: '#3b3d43', lineColour: '#25272b' }

# A fan of three straight facets: a centre, and wings turned in by 33.6°. Numbers are fixed columns from left
# to right across a whole level, so each stand is its left half and a mirror.
stands:
  - name: LEVEL 1 front
    <<: &flat { level: arena, layouts: end, faces: '0,0', height: 0, rise: 0, depth: 0.85, seatWidth: 0.51, aisleWidth: 1.9, align: end }
    edge: -42.35,1.73 /4 6.05,1.73
    rows: 1-17
    depth: 0.945
    last: 20..80/20
    seats: 8 8 10 10 12 14 14 16 18 18 20*7, 20 x3
    gate: 101 x3, 101 104
    copies: [{ flip: x, skip: 4, mirror: 141, gate: 104 }]

  - name: LEVEL 1 middle
    <<: *flat
    edge: -42.35,19.2 /4 6.05,19.2
    back: -33.6,26 -30.25,26 /3 6.05,26
    rows: 18-25
    last: 20..80/20
    seats: 19 18 14 13 9 7 4 4, 20 x3
    gate: 101 102 x3, 101 102 103 104
    copies: [{ flip: x, skip: 4, mirror: 141, gate: 103 104 }]

  - name: LEVEL 1 rear
    <<: *flat
    edge: -33,26 -18.15,26 /2 6.05,26
    back: -21.5,33.65 -18.15,33.65 /2 6.05,33.65
    rows: 26-34
    last: 40..80/20
    seats: 20 20 19 16 13 11 8 6 3, 20 x2
    gate: 102 x2, 102 103
    copies: [{ flip: x, skip: 3, mirror: 141, gate: 103 }]

  - name: LEVEL 3 retractable wings
    <<: &retractable { level: l3, layouts: end, rows: 1-11, height: 0.25, rise: 0.25, depth: 0.85, walkway: 0.55, seatWidth: 0.51, aisleWidth: 2.1 }
    edge: -44.26,20.54 /2 -23.6,34.26
    first: 9, 29
    seats: 20
    gate: 301
    copies: [{ flip: x, mirror: 217, gate: 304 }]

  - name: LEVEL 3 retractable centre
    <<: *retractable
    edge: -18.6,35.8 /3 18.6,35.8
    first: 79..119/20
    seats: 20, 18, 20
    gate: 302, 302 303, 303

  - name: LEVEL 3
    <<: &fixed { depth: 0.85, seatWidth: 0.51 }
    level: l3
    edge: -54.57,25.57 -49.74,28.78 /2 -29.08,42.51 -24.3,45.7 -18.6,45.7 /2 6.2,45.7
    back: -63.04,38.32 -58.21,41.53 /2 -37.55,55.25 -28.92,61 -18.6,61 /2 6.2,61
    rows: 12-29
    height: 3.1
    rise: 0.21
    walkway: 3
    first: 1, 9, 29, 49, -, 79, 99
    last: '- x4, 78, - x2'
    seats: 8, 20 x2, (8 9 9 10 10 11 11 12 12 13 13 14 14 15*5) x2, 20 x2
    align: end x3, start, end x3
    aisleWidth: 1 2.1, 2.1 x2, 2.1 1, 1 2.1, 2.1 x2
    omit: { 26-29: 90-118 } # The wheelchair deck.
    gate: 301 x3, 301 302 x2, 302, 302 303
    copies: [{ flip: x, skip: 7, mirror: 217, gate: '304 x3, 303 304 x2, 303 x2' }]

  - name: LEVEL 5 wings
    <<: *fixed
    level: l5
    edge: -60.1,33.9 -55.27,37.11 /2 -34.62,50.84 -27.32,55.7
    back: -72.33,52.31 -67.5,55.52 /2 -46.85,69.24 -34,77.8
    rows: 1-26
    height: 10.3
    rise: 0.325
    thickness: 1
    first: 1, 9, 29, 49
    seats: 8, 20 x2, 12 13 13 14 14 15 15 16 16 17 17 18 18 19 19 20*11
    align: end x3, start
    aisleWidth: 1 2.1, 2.1 x3
    omit: { 11-17: 7-10 27-30 47-50 }
    gate: 501, 501 502, 502 503, 503 504
    copies: [{ flip: x, mirror: 241, gate: '512, 511 512, 510 511, 509 510' }]

  - name: LEVEL 5 balcony
    level: l5
    zone: balcony
    edge: -27.32,55.7 -18.6,55.7 /3 18.6,55.7 27.32,55.7
    back: -28.56,59.8 -18.6,59.8 /3 18.6,59.8 28.56,59.8
    rows: 1-3
    height: 10.3
    rise: 0.4
    depth: 1.1
    walkway: 0.8
    thickness: 1
    seatWidth: 0.56
    aisleWidth: 1.7
    first: 71..131/20, 155
    seats: 12, 18, 19, 18, 12
    gate: 504..508 & 505..509
    colour: '#d73a29'

  - name: LEVEL 5 centre
    <<: *fixed
    level: l5
    edge: -28.56,59.8 -19.7,59.8 -6.2,59.8 6.2,59.8
    back: -31.64,70 -19.7,70 -6.2,70 6.2,70
    rows: 6-17
    height: 11.9
    rise: 0.325
    thickness: 1
    last: 86, 110, 130
    seats: 16 16 17 17 18*8, 20*11 24, 20 # Row 17 runs across the aisle.
    align: end
    aisleWidth: 1 0, 0 2.1, 2.1
    omit: { 11-16: 85-92 109-112 129-130 }
    gate: 504..506 & 505..507
    copies: [{ flip: x, skip: 3, mirror: 241, gate: 508..506 & 509..507 }]

  - name: LEVEL 7
    <<: *fixed
    level: l7
    edge: -68.24,46.15 -63.41,49.36 /2 -42.75,63.08 -32.84,69.67 -31.76,70.4 -30.5,70.4 -18.6,70.4 /2 6.2,70.4
    back: -81.41,65.97 -76.58,69.18 /2 -55.92,82.9 -46.01,89.49 -38.95,94.2 -30.5,94.2 -18.6,94.2 /2 6.2,94.2
    height: 23.4
    rise: 0.483
    thickness: 1.2
    first: 1, 9..69/20, -, 93..133/20
    last: '- x5, 92, - x3'
    firstRow: 3 x5, 1 x4
    align: end, centre x3, start, end, centre x3
    aisleWidth: 1 2.1, 2.1 x2, 2.1 1, 1 x2, 1 2.1, 2.1 x2
    omit: { 6-10: 7-10 27-30 47-50 111-114 131-134 151-152, 13-25: 1 }
    gate: 701, 701 702, 702 703, 703 704, 704 x2, 704 705, 705 706, 706 707
    bands:
      - { rows: 1-11, seats: '8, 20 x3, 2 x2, 20 x3', lastRow: '11 x4, 4 x2, 11 x3' }
      - { rows: 12-28, seats: '8, 20 x3, 4>12 x2, 20 x3' }
    copies: [{ flip: x, skip: 9, mirror: 285, gate: '712, 711 712, 710 711, 709 710, 709 x2, 708 709, 707 708 x2' }]

solids:
  - { name: wall behind LEVEL 3, kind: wall, colour: '#8d8880', along: '-64.7,40.82 -29.83,64 0,64', top: 12.8, copies: [flip: x] }
  - { name: wall under LEVEL 3, kind: wall, colour: '#e4e2dc', along: '-54.57,25.57 -24.3,45.7 0,45.7', setback: -0.15, depth: 0.1, top: 3, copies: [flip: x] }
  - { name: wall behind LEVEL 5, kind: wall, colour: '#8d8880', along: '-72.39,52.39 -34.03,77.9 -31.4,70.6', bottom: 12, top: 23, copies: [flip: x] }
  - { name: VIP boxes, kind: suites, colour: '#5e5b57', along: '-31.2,70.6 /11 31.2,70.6', depth: 6, bottom: 18.4, top: 22.2 }
  - { name: wall under the boxes, kind: wall, colour: '#8d8880', along: '-31.4,70.2 31.4,70.2', bottom: 12, top: 18.4 }
  - { name: LED ribbon, kind: ribbon, colour: '#4f8dff', along: '-31.25,70.1 31.25,70.1', depth: 0.15, bottom: 22.4, top: 23.4 }
  - { name: upper screens, kind: screen, colour: '#20242c', at: '-42,52 -14,63', faces: '-60,180', width: 3.5, bottom: 36, top: 38, copies: [flip: x] }
  - { name: rigging grid, kind: truss, colour: '#4a4d55', at: '0,-10 /3 0,14', faces: '0,90', width: 76, depth: 1.2, bottom: 26, top: 27.5 }

layouts:
  - id: end
    type: concertEnd
    stage: &stage { front: '0,0', width: 51, depth: 13, deck: 1.8, truss: 20 }
    closeBeyond: 90
  # Some shows stow rows 1–11 of LEVEL 3 for a deeper floor, and some letter its blocks.
  - id: deep-floor
    type: concertEnd
    name: アリーナ拡張 | Deep floor
    stage: *stage
    floor:
      level: arena
      front: 0,2
      bands: [A1..A7, B1..B7, C1..C7]
      rows: 15
      seats: 20
      aisleWidth: 1.9
      numberedThrough: true
      gate: 101 102 103 104
      colour: '#3e5578'

anchors:
  - level: arena
    seats: { r1 n70: '0,2.2', r18 n70: '0,19.6', r34 n70: '0,33.2' }
  - level: l3
    seats: { n9: '-43.6,21.5', n29: '-33.2,28.3', n48: '-24.7,34', n79: '-17.5,36.2', n99: '-5,36.2', n107: '0,36.2', r12 n108: '0,46.1' }
  - level: l5
    seats: { n1: '-59.8,34.6', n9: '-54.6,38.1', n29: '-44.2,44.9', n49: '-33.8,51.8', n60: '-28.8,55.2', n71: '-26,56.1', n120: '0,56.1', r6 n120: '0,60.2', r17 n120: '0,69.5' }
  - level: l7
    seats: { n1: '-68.9,48.2', n9: '-63.7,51.7', n29: '-53.3,58.6', n49: '-42.9,65.5', n69: '-32.6,72.4', n93: '-29.9,70.8', n142: '0,70.8', r28 n142: '0,93.7' }

sources:
  - Rows, numbers, gates, plan and heights, an analysis of the official map and section, https://github.com/Seongyoru/stage-ex
  - Row lengths and tunnels, K-Arena Yokohama's level maps
  - Capacity and building, https://news.allabout.co.jp/articles/o/68137
  - Floor and retractable rows, https://livehis.com/house/house_k-arena.html
  - Stage zone, https://xtech.nikkei.com/atcl/nxt/column/18/00585/040800138/

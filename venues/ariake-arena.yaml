name: 有明アリーナ | Ariake Arena
reading: ありあけありーな
aliases: [有アリ, 東京有明アリーナ, Tokyo Ariake Arena]
city: 東京・江東区 | Koto, Tokyo
kind: concert
dataVersion: 1
fingerprints: [8a8dc28dbb54]

ticket:
  example: 2階 Bブロック 18列 45番
  gate: '{}入口 | Entrance {}'
confidence:
  numbering: charted
  heights: estimated
  asOf: 2021-10
  note: >-
    2階1〜12列（可動席）の座席番号は不明です。列の端は1〜2席ずれることがあり、高さは推定です。
    | Seat numbers in the retractable rows 1–12 of Level 2 are unknown. Row ends may be a seat or two out, and heights are estimates.
# About 11,280 fixed and 2,930 retractable, of the headline 15,000.
published: { seats: 14210, layout: centre }
axes: { x: ahead, y: left }
middle: 0,0

levels:
  arena: アリーナ | Arena
  2f: 2階 | Level 2
  3f: 3階 | Level 3
  4f: 4階 | Level 4 | 5階

building:
  wallTop: 31
  wallColour: '#b08d62'
  floorColour: '#85837e'
  seatColour: '#41444a'
  roof: { shape: dome, pattern: panels, eave: 31, apex: 25, colour: '#bd9868', lineColour: '#5e4c36' }

# A letter is one whole side of a level. Numbers are fixed columns that grow anticlockwise.
# Row 14 includes the wheelchair and companion places.
stands:
  - name: 2階 ends
    <<: &second { level: 2f, height: 4.5, rise: 0.4, depth: 0.9, seatWidth: 0.5, aisleWidth: 0.9 }
    block: A
    edge: 38.15,-21.8 /9.3:8:9:8:9.3 38.15,21.8
    rows: 13-14
    first: 5, 26, 35, 55, 64
    seats: 17, 4, 16, 4, 17
    omit: { 13: 5-7 26-29 55-58 78-80 }
    copies: [{ turn: 180, block: C }]

  - name: 2階 sides
    <<: *second
    block: B
    edge: 39.1,27.45 31.15,27.45 /7 -31.15,27.45 -39.1,27.45
    first: 1, 15..127/16
    seats: 14, 16 x7, 14
    lastRow: 23
    omit:
      13: 1-16 31-110 125-140
      14: 1-12 15-16 31-32 44-51 57-62 78-83 89-97 107-110 125-126 129-140
      15: 1-15 30-47 62-79 94-111 126-140
      16-19: 36-41 100-105
    gate: 1, 1 2, 2 x2, 2 3, 3 x2, 3 4, 4
    bands: [{ rows: 13-14, walkway: 2.4 }, { rows: 15-26, height: 5.7, depth: 0.925 }]
    copies: [{ turn: 180, block: D, lastRow: '23 x2, 26 x2, 23, 26 x2, 23 x2', gate: '7, 7 8, 8 x2, 8 9, 9 x2, 9 10, 10' }]

  - name: retractable sides
    <<: &retractable { level: 2f, knownTo: row, layouts: end-retractable centre, rows: 1-12, height: 0.25, rise: 0.35, depth: 0.84, walkway: 0.4, seatWidth: 0.5, aisleWidth: 0.9 }
    block: B
    edge: 22.25,16.8 /5 -22.25,16.8
    first: 31..95/16
    seats: 16
    copies: [{ turn: 180, block: D }]

  - name: retractable ends
    <<: *retractable
    block: C
    edge: -25.6,14.6 -25.6,2 -25.6,-2 -25.6,-14.6
    walkway: 2.3
    first: +
    seats: 21, -, 21
    copies: [{ turn: 180, block: A, layouts: centre }]

  - name: 3階
    level: 3f
    block: E
    edge: 42.35,-32.3 42.35,-32.2 /7 42.35,32.2 42.35,32.3
    back: 63,-38 63,-32.2 /7 63,32.2 63,38
    height: 10
    rise: 0.5
    depth: 0.86
    seatWidth: 0.5
    aisleWidth: 0 1.2, 1.2 x7, 1.2 0
    first: 1, 10..122/16
    seats: 9, 16 x7, 9
    align: end x2, centre x5, start x2
    omit: { 4-5 7-10: 31-36 63-68 95-100, 22: 16-19 48-51 80-83 112-115 }
    gate: 22 x3, 22 23, 23, 23 24, 24 x3
    bands:
      - { rows: 1-5, walkway: 1.7, numbers: { 1: 18-113, 2: 17-114, 3: 16-115, 4-5: 15-116 } }
      - rows: 6-22
        numbers: { 6: 42-57 74-89, 7: 12-119, 8-11: 10-121, 12: 8-123, 13-14: 7-124, 15: 6-125, 16-17: 4-127, 18: 3-128, 19: 2-129, 22: 10-25 42-57 74-89 106-121 }
    copies: [{ turn: 180, block: G, gate: '13 x3, 13 14, 14, 14 15, 15 x3' }]

  - name: 4階
    <<: &fourth { level: 4f, block: F, height: 15, rise: 0.58, depth: 0.85, thickness: 1.2, seatWidth: 0.5 }
    edge: 40.8,44.25 40.05,44.25 /9 -40.05,44.25 -40.8,44.25
    back: 45.6,58 40.05,58 /9 -40.05,58 -45.6,58
    aisleWidth: 0 0.9, 0.9 x9, 0.9 0
    first: 31, 39..183/16
    seats: 8, 16 x9, 8
    align: end, centre x9, start
    numbers: { 1: 39-182, 2: 38-183, 3: 37-184, 5: 55-70 87-102 119-134 151-166, 6: 36-185, 7: 35-186, 8-9: 34-187, 10: 33-188, 11 13-14: 32-189 }
    omit: { 6-8: 76-81 140-145, 14: 39-54 62-63 71-96 103-118 125-150 158-159 167-182 }
    gate: 28 x5, 28 29, 29 x5
    bands: [{ rows: 1-3, walkway: 2.7 }, { rows: 5-14, height: 17.5 }]
    copies: [{ turn: 180, block: H, gate: '31 x5, 31 32, 32 x5' }]

  - name: 4階 low corner
    <<: *fourth
    edge: 46.4,37.7 /2 40.6,43.5
    back: 58,42.4 51.8,48.6 45.4,55
    first: '-, 16'
    last: 15, -
    align: end, start
    gate: 28
    bands:
      - { rows: 1-3, walkway: 3.05, aisleWidth: 0, seats: '8>10, 6>8' }
      - { rows: 6-12, height: 18.1, aisleWidth: 0.9, seats: '10>15, 11>15' }
    copies: [{ turn: 180, block: H, gate: 31 }]

  - name: 4階 high corner, front
    <<: *fourth
    edge: -40.8,43.4 -46.7,37.5
    back: -42.4,46.6 -49.9,39.1
    rows: 1-4
    aisleWidth: 0.4
    first: 197
    seats: 20
    numbers: { 1: 200-213, 2: 199-215, 3: 198-216 }
    gate: 29
    copies: [{ turn: 180, block: H, gate: 32 }]

  - name: 4階 high corner, rear
    <<: *fourth
    edge: -43.2,51.4 -46.8,47.8
    rows: 8-12
    height: 19.2
    aisleWidth: 0.6
    first: 191
    seats: 9
    gate: 29
    copies: [{ turn: 180, block: H, gate: 32 }]

solids:
  - { name: stowed seats, kind: wall, colour: '#24262a', along: '-34.3,27.25 34.3,27.25 38,23.55 38,-23.55 34.3,-27.25', depth: 4.4, top: 4.45, copies: [turn: 180] }
  - { name: VIP boxes, kind: suites, colour: '#55504a', along: '22.25,40.3 /5 -22.25,40.3', depth: 3.8, bottom: 9.6, top: 13 }
  - { name: wall under the boxes, kind: wall, colour: '#55504a', along: '22.25,40.1 -22.25,40.1', depth: 4, top: 9.6 }
  - { name: wall under 4階, kind: wall, colour: '#b08d62', along: '49.6,34.8 40.4,44.4 -40.4,44.4 -49.6,34.8', top: 14.2, copies: [flip: y] }

layouts:
  - id: end
    type: concertEnd
    stage: { front: '20,0', width: 45, depth: 16, deck: 1.8, truss: 18 }
    closeBeyond: 95
    floor: &floor
      level: arena
      front: 17.6,0
      bands: [A1..A7, B1..B7, C1..C7, D1..D7, E1..E7]
      rows: 13 x4, 8
      seats: 12
      seatWidth: 0.48
      depth: 0.8
      walkway: 1.4
      numberedThrough: true
  - id: end-retractable
    type: concertEnd
    name: エンド（可動席あり） | End, rows 1–12 out
    stage: { front: '23,0', width: 40, depth: 14, deck: 1.8, truss: 18 }
    floor: { <<: *floor, front: '20.6,0', bands: [A1..A5, B1..B5, C1..C5], rows: 17, seats: 11, aisleWidth: 1 }
  - id: centre
    type: concertCenter
    stage: { front: '-6,0', width: 12, depth: 12, deck: 1.6, truss: 18 }
    floor: { <<: *floor, front: '23,0', bands: [A1..A5, B1..B5, C1..C5, D1..D5], rows: 13, seats: 11, aisleWidth: 1, numberedThrough: false }

anchors:
  - level: 2f
    seats: { A r13 n8: '38.6,-19.2', A r13 n21: '38.6,-13.2', A r13 n35: '38.6,-3.7', A r13 n50: '38.6,3.7', A r13 n64: '38.6,13.2', A r13 n77: '38.6,19.2' }
  - level: 2f
    seats: { B r13 n17: '29.4,27.9', B r13 n30: '22.9,27.9', B r13 n111: '-22.9,27.9', B r13 n124: '-29.4,27.9', B r16 n1: '38.4,33', B r16 n140: '-38.4,33', B r23 n70: '0,39.5' }
  - level: 3f
    seats: { E n18: '42.8,-27.2', E n26: '42.8,-22.1', E n42: '42.8,-12.9', E n65: '42.8,0', E n89: '42.8,12.9', E n105: '42.8,22.1', E n113: '42.8,27.2', E r21 n1: '61.6,-36.5' }
  - level: 4f
    seats: { F n8: '46.3,38.4', F n21: '41.2,43.5', F n39: '39.3,44.7', F n71: '21.5,44.7', F n110: '0,44.7', F n150: '-21.5,44.7', F n182: '-39.3,44.7', F n200: '-41.7,43.1' }
  - level: 4f
    seats: { F n213: '-46.4,38.4', F r6 n6: '51.5,41.1', F r6 n26: '43.8,48.8', F r12 n1: '57,42.8', F r12 n30: '46,53.8', F r12 n191: '-46,54.1', F r12 n198: '-48.6,51.6' }

sources:
  - Blocks, rows, numbers and plan, LiveWalker's seat chart of 2021-10-01, https://www.livewalker.com/
  - Row tables, https://github.com/chiq7/seat-navi
  - Stage end, floor and retractable seats, http://livehis.com/house/house_ariake.html
  - Capacity, floor area and finishes, http://nikkankensetsukogyo2.blogspot.com/2020/02/blog-post_4.html
  - Roof, https://xtech.nikkei.com/atcl/nxt/column/18/00110/00128/
  - Layouts, https://hamakoulife.com/204.html

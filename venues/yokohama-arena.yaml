name: 横浜アリーナ | Yokohama Arena
reading: よこはまありーな
aliases: [横アリ, よこあり, ハマアリ]
city: 横浜・新横浜 | Shin-Yokohama, Yokohama
kind: concert
dataVersion: 1
fingerprints: [ba114501d754]

ticket:
  example: スタンド 北 9列 60番
  gate: '{}扉 | Door {}'
confidence:
  numbering: charted
  heights: estimated
  asOf: 2024-09
  note: >-
    この会場では平らな床が「センター」、1階の段床が「アリーナ」です。センター席の番号の向きは公演により異なります。高さは±1.5mほどの推定です。
    | Here the flat floor is called Centre and the lower bowl Arena. Numbers on the floor may run either way. Heights are good to about 1.5 m.
# 7,362 in the full ring of アリーナ and 4,750 in スタンド.
published: { seats: 12112, layout: centre }
axes: { x: ahead, y: left }
middle: 0,0

levels:
  floor: センター | Centre | Center
  arena: アリーナ | Arena
  standing: 立見 | Standing | アリーナ立見, アリーナ立ち見
  stand: スタンド | Stand
sides:
  n: 北 | North | 北ブロック
  e: 東 | East | 東ブロック
  s: 南 | South | 南ブロック
  w: 西 | West | 西ブロック

building:
  wallTop: 22
  wallColour: '#8e8b88'
  floorColour: '#77787a'
  seatColour: '#8c3038'
  roof: { shape: flat, pattern: panels, eave: 22, apex: 22, colour: '#4a4c52', lineColour: '#2c2e33' }

# Numbers are fixed columns that grow clockwise. The cross aisle of アリーナ takes the place of one row.
stands:
  - name: アリーナ straights
    level: arena
    block: A
    edge: 17.6,-19.67 17.34,-19.67 10.3,-19.67 3.26,-19.67 -3.26,-19.67 -10.3,-19.67 -17.34,-19.67 -17.6,-19.67
    back: 20.6,-38.3 17.34,-38.3 10.3,-38.3 3.26,-38.3 -3.26,-38.3 -10.3,-38.3 -17.34,-38.3 -20.6,-38.3
    height: 0.3
    rise: 0.25
    depth: 0.86
    seatWidth: 0.52
    aisleWidth: 0.8
    first: 1, 4, 16, 28, 39, 51, 63
    seats: 3, 12 x2, 11, 12 x2, 3
    align: end x2, centre x3, start x2
    numbers: { 1-2: 8-58, 3-5: 7-59, 6-8: 6-60, 9-11: 5-61, 13-18: 4-62, 19-21: 2-64 }
    bands: [{ rows: 1-11, walkway: 0.86 }, { rows: 13-22, height: 3.3 }]
    copies: [{ turn: 180, block: D, layouts: end centre }]

  # A quarter runs from the long axis to a straight. The usual stage stands where most of E and F are stowed.
  - name: アリーナ quarters, front
    <<: &quarter { level: arena, block: C, rise: 0.25, depth: 0.87, seatWidth: 0.51, aisleWidth: 0.8 }
    edge: -35.9,0 -34.9,4.3 -32.2,10.4 -27.6,15.4 -21.6,18.7 -17.6,19.67
    back: -45.6,0 -44.3,6.4 -40.3,15.7 -33.6,23 -24.7,27.8 -19.1,29.2
    rows: 1-10
    height: 0.3
    walkway: 1.3
    first: 1, 18, 39, 60, 81
    seats: 6, 12 x3, 6
    numbers: { C F/1-2: 3-6 18-26 39-48 60-69 81-85, C F/3-4: 2-6 18-27 39-48 60-69 81-85, B E/1-2: 2-6 16-25 37-46 58-66 81-84, B E/3-4: 2-6 16-25 37-46 58-67 81-85 }
    copies:
      - { <<: &frontReversed { numbering: against, first: '81, 58, 37, 16, 1' }, flip: y, block: B }
      - { <<: *frontReversed, flip: x, block: E, skip: 1-3 }
      - { <<: *frontReversed, flip: x, block: E, skip: 4-5, layouts: side centre }
      - { turn: 180, block: F, skip: 1-3 }
      - { turn: 180, block: F, skip: 4-5, layouts: side centre }

  - name: アリーナ quarters, rear
    <<: *quarter
    edge: -45.6,0 -44.5,4.9 -43.65,7.9 -40.85,14.5 -39.4,16.7 -34.5,22 -32.4,23.7 -26.1,27.1 -23.2,28.1 -19.1,29.2
    back: -54.9,0 -53.8,5 -52.05,11.5 -49.25,18.1 -46.1,22.85 -41.2,28.2 -36.75,31.75 -30.4,35.15 -25,37.05 -20.6,38.3
    rows: 12-22
    height: 3.05
    first: 1, 7, 18, 30, 39, 51, 60, 72, 81
    seats: 6, 3 4 5 6 6 7 8 9 10 11 11, (12, 2 3 4 4 5 6 6 7 8 8 9) x3, 6
    copies:
      - { <<: &rearReversed { numbering: against, first: '81, 70, 58, 49, 37, 28, 16, 7, 1' }, flip: y, block: B }
      - { <<: *rearReversed, flip: x, block: E, skip: 1-6 }
      - { <<: *rearReversed, flip: x, block: E, skip: 7-9, layouts: side centre }
      - { turn: 180, block: F, skip: 1-6 }
      - { turn: 180, block: F, skip: 7-9, layouts: side centre }

  # A standing ticket's number is a place in the queue.
  - name: 立見
    level: standing
    knownTo: block
    block: A x3, B x9
    edge: 20.6,-38.6 /3 -20.6,-38.6 -25.1,-37.5 -30.6,-35.6 -37,-32.1 -41.5,-28.5 -46.4,-23.1 -49.6,-18.3 -52.5,-11.6 -54.2,-5.1 -55.3,0
    rows: 1
    height: 5.8
    rise: 0.25
    walkway: 4.5
    seatWidth: 0.6
    first: +
    copies: [{ flip: y, block: 'D x3, C x9', layouts: end centre }]

  # An aisle comes every eight numbers. A door takes rows 6 and 7 of its bay.
  - name: スタンド北
    <<: &upper { level: stand, height: 9.5, rise: 0.48, thickness: 0.9, aisleWidth: 0.7 }
    side: n
    edge: -57.8,2.2 /15~-84 -17.4,40.3 /3 -2.5,40.3
    first: 1..137/8
    gate: 北1 x5, 北2 x3, 北3 x4, 北4 x3, 北5 x3
    omit: { 6-7: 25-32 49-56 73-80 105-112 129-136 }
    bands: [{ rows: 1-5, walkway: 0.8, seats: '7 x15, 8 x3' }, { rows: 6-10, height: 12.5, seats: 8 }]

  - name: スタンド東
    <<: *upper
    side: e
    edge: -2.5,40.3 /4 17.4,40.3 /15~-84 57.8,2.2
    first: 1..145/8
    gate: 東1 x4, 東2 x4, 東3 x3, 東4 x3, 東5 x5
    omit: { 6-7: 17-24 41-48 73-80 97-104 121-128 }
    bands: [{ rows: 1-5, walkway: 0.8, seats: '8 x4, 7 x15' }, { rows: 6-10, height: 12.5, seats: 8 }]

  - name: スタンド南
    <<: *upper
    side: s
    edge: 57.8,2.2 /14~-80 25.3,-39.6 21.3,-40.2 18.5,-40.4
    first: 1..121/8
    gate: 南1 x6, 南2 x3, 南3 x7
    omit: { 1-2: 110-111, 6: 113-125, 6-7: 33-40 57-64 81-88 }
    bands: [{ rows: 1-5, walkway: 0.8, seats: '7 x14, - x2' }, { rows: 6-10, height: 12.5, seats: '8 x15, 5' }]

  - name: スタンド西
    <<: *upper
    side: w
    edge: -18.5,-40.4 -21.3,-40.2 -25.3,-39.6 /14~-80 -57.8,2.2
    first: 1, 6..118/8
    gate: 西1 x7, 西2 x3, 西3 x6
    omit: { 1-2: 14-15, 6: 1-13, 6-7: 38-45 62-69 86-93 }
    bands: [{ rows: 1-5, walkway: 0.8, seats: '- x2, 7 x14' }, { rows: 6-10, height: 12.5, seats: '5, 8 x15' }]

solids:
  - { name: suites, kind: suites, colour: '#66625f', along: '24.8,-40.4 -24.8,-40.4', depth: 4, bottom: 9, top: 12.4 }
  - { name: wall behind the suites, kind: wall, colour: '#8e8b88', along: '18.4,-44.4 -18.4,-44.4', bottom: 10.6, top: 22 }
  - name: concourse wall
    kind: wall
    colour: '#8e8b88'
    along: 0,-40.4 -19,-40.4 -25.3,-39.6 /7~-80 -57.8,2.2 /8~-84 -17.4,40.3 17.4,40.3 /8~-84 57.8,2.2 /7~-80 25.3,-39.6 19,-40.4 0,-40.4
    setback: 2.8
    top: 10.6
  - { name: centre screens, kind: screen, colour: '#20242c', along: '-3.5,-4 3.5,-4', faces: '0,-20', bottom: 17.8, top: 21.8, copies: [turn: 90, turn: 180, turn: 270] }

layouts:
  - id: end
    type: concertEnd
    name: Aステージ（縦） | Stage A (end)
    stage: { front: '27,0', width: 33, depth: 16, deck: 1.8, truss: 16 }
    closeBeyond: 100
    floor: &floor
      level: floor
      front: 24,0
      bands: [A1..A5, B1..B5, C1..C5, D1..D5]
      rows: 13, 16 x3
      seats: 12
      seatWidth: 0.47
      aisleWidth: 1
      walkway: 1.4
      numberedThrough: true
  - id: side
    type: concertEnd
    name: Bステージ（横） | Stage B (side)
    stage: { front: '0,20', faces: '0,0', width: 34, depth: 15, deck: 1.8, truss: 16 }
    floor: { <<: *floor, front: '0,16.5', bands: [A1..A7, B1..B9, C1..C7], rows: '13, 13, 10' }
  - id: centre
    type: concertCenter
    stage: { front: '-7,0', width: 14, depth: 14, deck: 1.6, truss: 16 }
    floor: { <<: *floor, front: '32,0', bands: [A1..A5, B1..B5, C1..C5, D1..D5, E1..E5], rows: 14, numberedThrough: false }

anchors:
  - level: arena
    within: 2
    seats: { A r1 n8: '14.6,-20.1', A r1 n33: '0,-20.1', A r22 n33: '0,-38.1', D r1 n58: '14.6,20.1', B r22 n86: '-54.6,-1.6', E r22 n1: '21.9,38.1' }
  - level: arena
    within: 2
    seats: { F r1 n3: '36,-1.8', F r1 n6: '35.5,-3.3', F r1 n18: '35,-5.4', F r1 n26: '33.1,-9.7', F r1 n39: '31.9,-11.5', F r1 n48: '28.7,-15', F r1 n60: '27,-16.4' }
  - level: arena
    within: 2
    seats: { F r1 n69: '22.8,-18.7', F r1 n81: '20.7,-19.3', F r1 n85: '18.7,-20.1', F r12 n8: '44.5,-6.3', F r12 n30: '40.4,-15.7', F r12 n51: '33.6,-23.1', F r12 n72: '24.8,-27.9' }
  - level: arena
    within: 2
    seats: { F r22 n1: '54.6,-1.6', F r22 n6: '54,-4.2', F r22 n7: '53.5,-5.8', F r22 n17: '52.2,-10.9', F r22 n18: '51.9,-12.2', F r22 n29: '49.7,-17.5' }
  - level: arena
    within: 2
    seats: { F r22 n30: '48.8,-18.7', F r22 n38: '46.6,-22.2', F r22 n39: '45.6,-23.5', F r22 n50: '41.8,-27.7', F r22 n51: '40.6,-28.7', F r22 n59: '37.3,-31.3' }
  - level: arena
    within: 2
    seats: { F r22 n60: '36.2,-32.2', F r22 n71: '31.1,-34.9', F r22 n72: '29.7,-35.4', F r22 n80: '25.7,-36.8', F r22 n81: '24.3,-37.3', F r22 n86: '21.9,-38.1' }
  - level: stand
    side: n
    within: 2
    seats: { n1: '-58.1,2.6', n28: '-54.5,16.1', n52: '-48.3,26', n76: '-39.1,34.2', n105: '-25.2,39.8', n121: '-16.9,40.7', n144: '-3.3,40.7', r9 n60: '-51,34' }
  - level: stand
    side: e
    within: 2
    seats: { n1: '-1.8,40.7', n32: '17,40.7', n47: '25.2,39.8', n76: '39.1,34.2', n100: '48.3,26', n124: '54.5,16.1', n151: '58.1,2.6' }
  - level: stand
    side: s
    within: 2
    seats: { n1: '58.2,1.6', n17: '57.6,-6.7', n33: '55.6,-14.5', n49: '51.8,-21.7', n65: '46.7,-28.1', n81: '40.4,-33.4', n97: '33.2,-37.4', n109: '27.2,-39.4', r7 n125: '19.7,-46.3' }
  - { level: stand, side: w, within: 2, seats: { r2 n89: '-55.5,-16' } }

sources:
  - Capacity and building, https://ja.wikipedia.org/wiki/横浜アリーナ
  - Rows, numbers and plan, LiveWalker's seat chart of 2024-09-09, https://www.livewalker.com/
  - Row tables and counts, a reading of the official chart, https://github.com/chiq7/seat-navi
  - アリーナ in the usual pattern, https://littlebear.jp/yokoari-arena/
  - Levels and standing places, https://travelzaurus.com/yokohama_arena/2
  - Floor blocks, https://livekiti.com/
  - Real tickets, https://cr-tax.jp/blog/?p=149 and https://naokichivla.hatenablog.com/entry/65529693

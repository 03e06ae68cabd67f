name: 明治神宮野球場 | Meiji Jingu Stadium
reading: めいじじんぐうやきゅうじょう
aliases: [神宮球場, じんぐうきゅうじょう, 明治神宮球場, 神宮, 明治神宫野球場, Jingu Stadium]
city: 東京・新宿区 | Shinjuku, Tokyo
kind: baseball
dataVersion: 1
fingerprints: ['b46fa7bd4b3c']

ticket:
  rowWord: 段
  gate: 入口{} | Entrance {}
  example: 1塁側 12段 125番
confidence:
  numbering: estimated
  heights: estimated
  asOf: 2026-07
  note: >-
    段と番号の範囲はリセールサイトの区画図によります。外野ブロック内の番号の向き、高さ、アリーナの配置は推定です。
    | Rows and numbers follow a resale site's sectors. Heights, the concert floor and the way numbers run within an outfield block are estimates.
published: { seats: 30703, layout: baseball }
site: { latitude: 35.6745, longitude: 139.7171, bearing: 22 }
middle: 0,50

levels:
  arena: アリーナ | Arena
  backnet: ネット裏 | Behind home
  2f: 2階 | Upper deck | ネット裏2階, ネット裏(2階), バックネット裏2階, パノラマルーフ, パノラマルーフ席, パノラマルーフA, パノラマルーフB
  infield: 内野 | Infield
  outfield: 外野 | Outfield
  box: ボックスシート | Box seats
  terrace: テラス | Terrace | テラスシート
  station: 環境ステーションシート | Kankyo Station Seats
  wheelchair: 車椅子席 | Wheelchair places | 車いす席
sides:
  first: 1塁側 | 1B side
  third: 3塁側 | 3B side
  # Not also 1塁側 and 3塁側: the outfield blocks repeat the infield's low numbers.
  right: ライト | Right field
  left: レフト | Left field
zones:
  season: スターシート | Star Seat | ムーンシート
  ss: 指定席SS | Reserved SS
  s: 指定席S | Reserved S | 指定席S1
  s2: 指定席S2 | Reserved S2
  a: 内野指定席A | Reserved A | 内野A, 内野A指定席, 指定席A, 指定席A1
  a2: 指定席A2 | Reserved A2
  b: 内野指定席B | Reserved B | 内野B, 内野B指定席, 指定席B, 指定席B1, 指定席B2
  bullpen: ブルペンシート | Bullpen Seat
  pair: ペアシート | Pair Seat
  pair-a: ペアA | Pair A | ペアB, ペアC, ペアD
  pair-e: ペアE | Pair E | ペアF, ペアG, ペアH
  # These letters are prices, not blocks.
  home-a: ホーム外野指定席A | Home Outfield Class A | 外野指定席A, ホーム指定席A, 指定席A
  home-b: ホーム外野指定席B | Home Outfield Class B | 外野指定席B, ホーム指定席B, 指定席B
  home-c: ホーム外野指定席C | Home Outfield Class C | ホーム指定席C, ホーム外野指定席C2, ホーム外野指定席C3, 外野指定席C, 外野指定席C2, 外野指定席C3
  visitor-a: ビジター外野指定席A | Visitors' Outfield Class A | 外野指定席A, ビジター指定席A, 指定席A
  visitor-b: ビジター外野指定席B | Visitors' Outfield Class B | 外野指定席B, ビジター指定席B, 指定席B
  visitor-c: ビジター外野指定席C | Visitors' Outfield Class C | ビジター指定席C, ビジター外野指定席C2, ビジター外野指定席C3, 外野指定席C, 外野指定席C2, 外野指定席C3
  home: ホーム応援席 | Home supporters | ホーム外野, スワローズ応援席
  visitor: ビジター応援席 | Visiting supporters | ビジター外野

field:
  fence: -68.9,68.9 /3 -58.4,84.2 /2 -51.1,94 /3~-6 -37.2,107.3 /4~-16 -14.2,118.4 /4~-24 14.2,118.4 /4~-16 37.2,107.3 /3~-6 51.1,94 /2 58.4,84.2 /3 68.9,68.9
  fenceHeight: 1.8
  fenceColour: '#1c4f9c'
  poleHeight: 18
  infield: cutouts
  grass: '#3d8c46'
  dirt: '#a9502f'
  homeDugout: first
  teamColour: '#7ac142'

building:
  wallTop: 6
  wallColour: '#cfc6b2'
  floorColour: '#a09e96'
  seatColour: '#2a74c9'

# Positions follow a resale site's plan, scaled to the poles, the gaps and centre field. Its ranges are those of
# each sector's longest row and add up to 18% over the capacity, so rows taper where their wedge does.
stands:
  # Behind home, numbers run from the first-base end, and restart in each tier.
  - name: ネット裏
    <<: &backnet { level: backnet, depth: 0.75, seatWidth: 0.43, aisleWidth: 0.7, gate: 6 7 8, zone: season ss s }
    edge: 13.35,-19.3 11.7,-19.3 4.1,-19.3 -4.1,-19.3 -11.7,-19.3 -13.35,-19.3
    height: 0.6
    first: 1, 14, 31, 49, 66
    seats: 4, 17, 18, 17, 4
    bands:
      - { rows: 0-6, rise: 0.06 }
      - { rows: 7-13, rise: 0.2 }
      - { rows: 14-25, rise: 0.22, walkway: 1, skip: 1 5 }

  - name: ネット裏 corners
    <<: *backnet
    edge: 15,-29.7 11.7,-29.8
    back: 19.3,-38 11.7,-38.8
    rows: 14-25
    height: 2.6
    rise: 0.22
    walkway: 0.6
    seats: fit<13
    seatWidth: 0.4
    copies: [{ flip: x, first: 66, numbering: against }]

  - name: ネット裏 rear
    <<: *backnet
    edge: 22.9,-38.6 20.2,-39.3 14.3,-39.8 9.2,-39.8 1.5,-39.8 -1.5,-39.8 -9.2,-39.8 -14.3,-39.8 -20.2,-39.3 -22.9,-38.6
    rows: 26-33
    height: 5.3
    rise: 0.3
    walkway: 2
    first: 1, 7, 20, 30, 46, 52, 68, 78, 94
    seats: 6, 13, 10, 16, 6, 16, 10, 13, 6

  - name: 内野 corners
    <<: &infield { level: infield, side: first, depth: 0.75, seatWidth: 0.44, aisleWidth: 0.8 }
    edge: 15.1,-29.7 18.5,-28.6
    back: 19.4,-38 26.2,-33.3
    rows: 14-25
    depth: 0.66
    height: 2.6
    rise: 0.22
    seats: fit<13
    gate: 5 6
    zone: season ss s
    copies: [{ flip: x, side: third, gate: 8 9 }]

  - name: 内野 rear corners
    <<: *infield
    edge: 22.9,-37.9 27.2,-34.3
    back: 27,-48.6 37,-40.2
    rows: 26-44
    height: 5.3
    rise: 0.3
    depth: 0.66
    seats: fit<21
    numbers: { 42-44: 1-3 }
    gate: 5 6
    zone: s s2
    copies: [{ flip: x, side: third, gate: 8 9 }]

  - name: 内野 top boxes
    <<: *infield
    edge: 37.3,-39.9 40.6,-34.5
    rows: 42-44
    height: 10.1
    rise: 0.3
    first: 4
    seats: 2
    gate: 5 6
    copies: [{ flip: x, side: third, gate: 8 9 }]

  # Rows up to 25 have no numbers from 100 to 111. Boxes take the place of some rows from 26.
  - name: 内野
    <<: *infield
    edge: 12.1,-24.6 /6.6:7.1:7:7:5.9:6.6:6:7.8:7.5:7.5:7.6:5 54.9,44.9
    height: 0.8
    gate: 5 6 x2, 4 5 x3, 3 4 x3, 2 3 x2, 2 x2
    first: 14, 29, 44, 58, 74, 86, 112, 124, 140..182/14
    seats: 15 x2, 14, 16, 12, 14, 12, 16, 14 x3, 8
    bands:
      - { rows: 4-13, rise: 0.18, firstRow: '6 x5, 4 x7', zone: 'season ss s x5, ss s a x3, a b bullpen x4' }
      - { rows: 14-25, rise: 0.22, walkway: 0.8, zone: 'season ss s x5, s s2 a x3, a a2 b x4' }
      - &rear
        rows: 26-32
        rise: 0.3
        first: 24, 39, 54, 68, 84, 96, 110, 124, 140..182/14
        seats: 15 x2, 14, 16, 12, 14, 12, 16, 14 x3, 10
        zone: s s2 x3, s2 a2 x3, a a2 x2, a2 b x4
        omit: { 26-31: 40-52 55-66 170-179 }
        skip: 5 6 9
      - { <<: *rear, rows: 33-37, skip: '', zone: 's s2 x3, s2 a2, pair pair-a, pair pair-e, a a2 x2, a2 b x4' }
      - { <<: *rear, rows: 38-45, skip: '', lastRow: '41, 45 x11' }
    copies: [{ flip: x, side: third, gate: '8 9 x2, 9 10 x3, 10 11 x3, 11 12 x2, 12 x2' }]

  - name: boxes
    level: box
    side: first
    layouts: baseball
    edge: 41.4,-10 /8 47.9,0.6
    block: BOX1..BOX8
    rows: '1'
    height: 6
    rise: 0
    depth: 5.2
    seats: 3
    seatWidth: 0.4
    aisleWidth: 0.2
    knownTo: block
    copies: [{ flip: x, side: third, block: BOX9..BOX16 }]

  - name: 環境ステーションシート
    level: station
    side: first
    layouts: baseball
    edge: 55.2,12.4 59.1,18.7
    rows: 1-2
    height: 5.6
    rise: 0.9
    depth: 2.6
    seats: 8
    seatWidth: 0.7
    copies: [{ flip: x, side: third }]

  - name: terraces
    level: terrace
    side: first
    layouts: baseball
    edge: 60.8,-7.3 /12 82.4,27.9
    block: テラスA, テラスB, テラスC, テラスD, テラスE, テラスF, テラスG, テラスH, テラスI, テラスJ, テラスK, テラスL
    rows: '1'
    height: 11.4
    rise: 0
    depth: 1.6
    seats: 4 x2, 5 x2, 4 x8
    seatWidth: 0.55
    copies: [{ flip: x, side: third }]

  - name: wheelchair places
    level: wheelchair
    side: right
    layouts: baseball
    edge: 58.8,51.4 61.6,59
    rows: '1'
    height: 0.3
    rise: 0
    depth: 1.3
    seats: 9
    seatWidth: 0.85
    aisleWidth: 0
    copies: [{ flip: x, side: left, seats: 8 }]

  # Beyond the players' passage the infield's numbers run on, but the seats are sold as outfield.
  - name: corner front
    <<: &corner { level: outfield, side: right, depth: 0.68, seatWidth: 0.44, aisleWidth: 0.8, gate: 1, zone: home-c home, supporters: home }
    edge: 58.4,45.8 61.7,53.8 64.2,61.3 /5:6:6 65.2,68.7
    back: 66,42.6 69.4,51.1 72.2,60.2 /5:6:6 73.2,68.4
    rows: 5-16
    height: 0.9
    rise: 0.19
    first: 203, 223, 242, 247, 253
    seats: 16, 15, 5, 6, 6
    firstRow: 5 x3, 8, 11
    aisleWidth: 0.8 x2, 0 x3
    copies: [{ <<: &visitors { flip: x, side: left, gate: 13, zone: visitor-c visitor, supporters: visitor }, first: '209, 221, 238, 243, 249', seats: '9, 13, 5, 6, 5' }]

  - name: corner middle
    <<: *corner
    edge: 66.1,42.6 69.5,51.1 72.3,60.2 73.3,68.6
    back: 78.4,35.2 83.5,47 86.5,59 87.5,69.6
    rows: 17-37
    height: 3.2
    rise: 0.25
    walkway: 1
    first: 203, 223, 242
    seats: 15>20, 15>19 x2
    copies: [{ <<: *visitors, first: '209, 221, 238', seats: '10>12, 13>17, 16>20' }]

  - name: corner by the pole
    <<: *corner
    edge: 77.6,69.3 75.7,73.4
    back: 90.6,70.2 86.8,81.4
    rows: 17-37
    height: 3.9
    rise: 0.215
    depth: 0.62
    walkway: 0.5
    first: 262
    seats: fit<19
    seatWidth: 0.41
    aisleWidth: 0.4
    copies: [{ <<: *visitors, first: 259 }]

  - name: corner rear
    <<: *corner
    edge: 77.9,33.4 80.6,38.5 82.9,43.6 85.2,49.4 89,61.8 91.8,69.4 91.4,76.8 87.6,82.2
    back: 86,28.8 89.2,34.4 91.8,39.8 94.4,46.4 98.2,59.2 101.4,68.4 100.4,79.6 95.2,87.4
    rows: 38-51
    height: 8.6
    rise: 0.28
    depth: 0.66
    first: 201, 212, 223, 235, 260, 278, 298
    seats: 11>6, 9>6, 12>6, 20>25, 14>16, 15>17, 13>15
    copies: [{ <<: *visitors, first: '201, 207, 221, 233, 255, 275, 296', seats: '6, 13>7, 12>7, 18>22, 15>17, 15>18, 15>17' }]

  # Numbers restart in each block. They start from the pole's side in block B, and are taken to in the rest.
  - name: 外野
    <<: &outfield { level: outfield, side: right, height: 1.8, seatWidth: 0.48, aisleWidth: 0.8, supporters: home }
    edge: 69.3,69.2 65.4,74.9 61.9,80.1
    back: 93.6,86.8 89.4,93 84.3,98.7
    block: A, B
    depth: 0.72
    rise: 0.175
    seats: fit<17, fit<15
    lastRow: 48, 45
    gate: 18
    omit: { A X/17-23 35-38: 1-17, B W/17-20: 1-16 }
    bands: [{ rows: 1-16, zone: home-a home }, { rows: 17-48, zone: home-b home-c home }]
    copies:
      - { flip: x, side: left, block: 'X, W', seats: 'fit<17, fit<16', gate: 14, supporters: visitor, bands: [zone: visitor-a visitor, zone: visitor-b visitor-c visitor] }

  - name: 外野
    <<: *outfield
    edge: 61.9,80.1 58.6,84.7 55.2,89.3
    back: 84.3,98.7 79.5,104.7 73.9,109.8
    block: C, D
    depth: 0.85
    rise: 0.205
    seats: fit<14
    gate: 18
    omit: { C/16-17: 1-14, V/17: 1-14, D U/15: 1-14, C D/40-45: 8-14 }
    bands: [{ rows: 1-16, zone: home-a home }, { rows: 17-45, zone: home-b home }]
    copies:
      - { flip: x, side: left, block: 'V, U', lastRow: '39, 37', gate: 14, supporters: visitor, bands: [zone: visitor-a visitor, zone: visitor-b visitor] }

  - name: 外野
    <<: *outfield
    edge: 55.2,89.3 51.4,94.3 46.9,99 42.2,103.3 37.4,107.7 32,111.6 26.3,114.5 20.5,117 14.3,118.8
    back: 73.9,109.8 68,115.7 61.1,121.1 54,124.8 46.9,128.4 39.6,132.2 32.6,134.5 24.9,135.9 16.8,137.3
    block: E..L
    depth: 0.92
    rise: 0.225
    seats: fit<14, fit<16, fit<13, fit<14 x3, fit<13 x2
    lastRow: 45, 43, 32, 30, 28, 27, 26, 25
    gate: 15 16 17 18 x3, 15 16 17 x5
    omit: { F S/23-26: 1-16, J O/17-20: 1-14, K/16-26: 10-13, L/15-24: 1-13, L/25: 6-13, E F/36-45: 8-16 }
    bands: [{ rows: 1-16, zone: home-a home-b home }, { rows: 17-45, zone: home-b home }]
    copies:
      - flip: x
        side: left
        block: T..M
        seats: fit<16 x2, fit<14 x2, fit<15, fit<14 x2, fit<15
        lastRow: 35, 33, 32, 30, 28, 27, 26, 24
        gate: 14 x2, 15 16 17 x6
        supporters: visitor
        bands: [zone: visitor-a visitor-b visitor, zone: visitor-b visitor]

  - name: 2階 front
    <<: &deck { level: 2f, rise: 0.42, seatWidth: 0.46, aisleWidth: 0.8, gate: 6 7 8 }
    edge: 24.6,-47.4 19.1,-48 /7 -19.1,-48 -24.6,-47.4
    rows: 1-3
    height: 10.5
    walkway: 1
    first: 4..84/10
    seats: 10

  - name: 2階 rear
    <<: *deck
    edge: 28.6,-48.8 24.6,-50.6 19.1,-51.4 /7 -19.1,-51.4 -24.6,-50.6 -28.6,-48.8
    back: 29,-58 24.8,-59.4 19.2,-60 /7 -19.2,-60 -24.8,-59.4 -29,-58
    rows: 4-14
    height: 12
    first: 1, 9, 19, 29, 38, 48, 58, 68, 77, 87, 97
    seats: 8, 10, 10, 9, 10 x3, 9, 10, 10, 9

solids:
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-13.6,137 13.6,137', bottom: 12, top: 24, depth: 0.5 }
  - { name: scoreboard, kind: wall, colour: '#24423a', along: '-15.5,137.6 -3,137.6 3,137.6 15.5,137.6', top: '25.5, 29, 25.5', depth: 4 }
  - { name: clock, kind: pole, colour: '#f2f2ec', at: '0,137.4', width: 2.4, depth: 0.2, bottom: 25.8, top: 28.2 }
  - { name: flagpoles, kind: pole, colour: '#e4e6e9', at: '-12,140 /4 12,140', width: 0.2, depth: 0.2, bottom: 25.5, top: 36 }
  - { name: national flag, kind: flag, colour: '#ffffff', at: '1.7,140', width: 3.2, depth: 0.05, bottom: 33.7, top: 35.8 }
  - { name: batter's eye, kind: wall, colour: '#1d3f36', along: '-13.5,123 13.5,123', top: 10, depth: 0.6 }
  - name: fence mesh
    kind: net
    colour: '#2c4a73'
    along: 0,120 /2~-12 14.2,118.4 /4~-16 37.2,107.3 /3~-6 51.1,94 /2 58.4,84.2 /3 68.9,68.9
    bottom: 1.8
    top: 3.3
    depth: 0.05
    copies: [flip: x]
  - { name: backstop net, kind: net, colour: '#2a2f33', along: '-11.8,-19 11.8,-19', bottom: 1, top: 12.6, depth: 0.05 }
  - { name: backstop posts, kind: pole, colour: '#35524a', at: '-11.8,-19 11.8,-19', width: 0.2, depth: 0.2, top: 12.6 }
  - {
      name: infield walls,
      kind: fence,
      colour: '#1c4f9c',
      along: '0,-19 16.9,-19 27.5,-1.7 26.4,-0.8 54.6,45.1 58.1,45.9 58.5,51.5 61.3,59.2 63.9,61.4 64.3,63.8 68.9,68.7',
      top: 1.1,
      depth: 0.2,
      copies: [flip: x],
    }
  - { name: infield nets, kind: net, colour: '#2a2f33', along: &nets '16.9,-19 /5 27.5,-1.7 26.4,-0.8 /7 54.6,45.1', bottom: 1.1, top: 4.6, depth: 0.05, copies: [flip: x] }
  - { name: net posts, kind: pole, colour: '#35524a', at: *nets, width: 0.1, depth: 0.1, top: 4.6, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#1c4f9c', along: '18.8,-13 26.1,-1.1', depth: 2, top: 1.3, copies: [flip: x] }
  - { name: bullpens, kind: ground, colour: '#a9502f', outline: '48.4,38.2 50.4,41.4 47.4,43.2 45.4,40', top: 0.05, layouts: baseball, copies: [flip: x] }
  - { name: press rooms, kind: suites, colour: '#cfc6b2', along: '-19,-47.6 19,-47.6', bottom: 7.4, top: 10.2, depth: 0.3 }
  - { name: roof, kind: canopy, colour: '#f0eee6', along: '-30,-49.5 /6 30,-49.5', depth: 12, bottom: 21.5>20, top: 22>20.5 }
  - { name: roof posts, kind: pillar, colour: '#dcdad2', at: '-29,-61 /8 29,-61', width: 0.6, depth: 0.6, top: 20.2 }
  - { name: light towers, kind: tower, colour: '#9aa3a6', at: &towers '52,-29 86,25 64,133', width: 4, depth: 2.5, top: 36, copies: [flip: x] }
  - { name: lamps, kind: lights, colour: '#8d9598', at: *towers, width: 13, depth: 2.8, bottom: 36, top: 43, copies: [flip: x] }
  - { name: Gaien trees, kind: scenery, colour: '#3d6b3a', at: '26,160 /5~-44 122,100', width: 22, depth: 14, top: 19, copies: [flip: x] }
  - { name: National Stadium, kind: building, colour: '#b7ad9a', shape: round, at: '-300,290', width: 270, top: 47 }

layouts:
  - { id: baseball, type: baseball }
  - id: end
    type: concertEnd
    stage: { front: '0,97', width: 58, depth: 14, deck: 2.2, truss: 21, towers: '-22,30 22,30' }
    close: [外野]
    floor:
      level: arena
      front: 0,92
      bands: [A1..A19, B1..B23, C1..C23, D1..D19, E1..E17, F1..F13, G1..G11, H1..H7]
      rows: 13
      seats: 9
      seatWidth: 0.47
      depth: 0.82
      aisleWidth: 0.9
      walkway: 1.6
      gate: 1 13

# The middles of some of the resale plan's sectors.
anchors:
  - { level: backnet, seats: { r7 n39: '0,-24.4', r19 n22: '8.8,-34.3', r30 n13: '17.9,-42.8' } }
  - { level: 2f, seats: { r2 n48: '0,-51.2', r9 n13: '22.1,-55.5' } }
  - level: infield
    side: first
    seats: { r10 n21: '17.8,-24.6', r9 n131: '41.4,16.1', r9 n174: '53.3,35.6', r20 n7: '19.8,-32.8', r20 n92: '41.8,0.5', r35 n75: '46.3,-17.1', r35 n186: '74.2,29.9' }
  - level: outfield
    side: right
    seats: { r10 n230: '66.7,56.6', r27 n251: '80.4,65.1', r44 n286: '97,74.8', A r11 n9: '74.4,77.5', D r21 n7: '68.5,99.4', H r14 n7: '45.5,116.2', L r9 n7: '18.4,125.8' }

sources:
  - Capacity, nets and poles, http://www.jingu-stadium.com/about_kyujo/equipment/equipment.html
  - Field, https://ukeuri.com/baseball-stadium
  - Rows, numbers, entrances and plan, the sectors of チケジャム and its sellers' listings, 2026
  - Net posts, http://swaliquid.hatenablog.com/entry/2017/03/30/070935
  - Heights are estimated from the net's edge as seen in https://tokimekidays-yuri.com/jingu-viewfrom-a2/
  - Upper deck, https://mizuki42.com/nikai/ and https://toyokeizai.net/articles/-/49061
  - Bearing, https://syulan.hatenadiary.org/entry/20071222/p1
  - Concerts, https://livekiti.com/meizizinnguuyakyuuzyou-ari/ and https://livekiti.com/meizizinnguukyuuzyou-sutanndo/

name: 阪神甲子園球場 | Hanshin Koshien Stadium
reading: はんしんこうしえんきゅうじょう
aliases: [甲子園, こうしえん, 甲子園球場, 甲子園大運動場, Koshien]
city: 兵庫・西宮市 | Nishinomiya, Hyogo
kind: baseball
dataVersion: 1
fingerprints: [6778b52663c6]

ticket:
  rowWord: 段
  gate: '{}号門 | Gate {}'
  example: アイビーシート 1塁側 18段 65番
  # The benches are marked out at 41 cm a place instead of 61 cm, and no chart of those numbers is known.
  renumbered:
    levels: alps
    event: 高校野球 | high-school games | 高等学校野球, 高野連, センバツ, 選抜, 選手権, 夏の甲子園, 春の甲子園, 夏甲子園, 春甲子園, 大会第, 準々決勝, 準決勝, high school, senbatsu, summer Koshien, spring Koshien
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-10
  note: >-
    座席番号はプロ野球のもので、約半分は反対側からの推定です。高校野球ではアルプス席の番号が変わります。ボックス席と、工事中のアルプス席の屋根は含みません。
    | Numbers are those of pro games, and about half are inferred from the other side. The Alps stands are renumbered
    for high-school games. Boxes, and the roof being built over the Alps, are left out.
published: { seats: 42600, layout: baseball }
site: { latitude: 34.7212, longitude: 135.3616, bearing: 180 }
middle: 0,50

# Every seat class has its own numbers, so each is a level. High-school games sell them as 中央, 1塁 and 3塁指定席.
levels:
  toshiba: TOSHIBAプレミアムシート | Toshiba Premium Seat | TOSHIBAシート, TOSHIBA, 東芝プレミアムシート, 東芝, 中央指定席, バックネット裏
  green: グリーンシート | Green Seat | グリーン, グリーンプレミアムシート, グリーンプレミアム, 中央指定席, バックネット裏
  smbc: SMBCシート | SMBC Seat | SMBC, みずほ銀行シート, 1塁指定席, 3塁指定席
  ivy: アイビーシート | Ivy Seat | アイビー, 1塁指定席
  breeze: ブリーズシート | Breeze Seat | ブリーズ, 3塁指定席
  alps: アルプス席 | Alps Stand | アルプススタンド, アルプス指定席, Alps, 1アル, 3アル
  outfield: 外野席 | Outfield | 外野指定席
sides:
  first: 1塁側 | 1B side | 1塁指定席, 1アル
  third: 3塁側 | 3B side | 3塁指定席, 3アル
  right: ライト | Right field | 1塁側
  left: レフト | Left field | 3塁側
zones:
  lower: 下段 | Lower rows
  middle: 中段 | Middle rows
  upper: 上段 | Upper rows
  visitor: ビジター専用応援席 | Visiting supporters | ビジター応援席, ビジター専用

# The stands jut in at each corner, so the poles stand in front of the Alps.
field:
  fence: -66.9,67.4 -69.1,78 -70.2,84 /6~-34 -46,109.4 /4~-18 -10,118 10,118 /4~-18 46,109.4 /6~-34 70.2,84 69.1,78 66.9,67.4
  fenceHeight: 1.7, 3 x23, 1.7
  fenceColour: '#17503a'
  infield: dirt
  grass: '#4c9440'
  dirt: '#4a3b31'
  homeDugout: first
  teamColour: '#f6d515'

building:
  wallTop: 15.5
  wallColour: '#49684c'
  floorColour: '#9a9c96'
  seatColour: '#2c7d52'

# Each aisle starts a new band of numbers. They grow clockwise on both sides, so a copy counts against its edge.
stands:
  # Row A is the front of each block, and the blocks reach further forward toward the dugouts.
  - name: TOSHIBA
    <<: &lettered { level: toshiba, zone: lower, gate: 8, height: 0.5, rise: 0.12, depth: 0.88, aisleWidth: 0.9, colour: '#1f5c40' }
    side: first x2, -, third x2
    edge: 14.1,-19.3 /5 -14.1,-19.3
    rows: A-G
    walkway: 1.3
    first: 51..91/10
    seats: 10
  - name: TOSHIBA sides
    <<: *lettered
    side: first
    edge: 18,-15.9 14.1,-15.9
    rows: A-H J-L
    walkway: 1.2
    first: 41
    seats: 7
    copies: [{ flip: x, side: third, numbering: against, first: 101 }]
  - name: TOSHIBA corners
    <<: *lettered
    side: first
    edge: 23.2,-12.5 /3~-48 22,-13.2 18,-13.2
    rows: A-H J-O
    walkway: 1.6
    seatWidth: 0.44
    first: 1..31/10
    seats: 1>8 x3, 7
    copies: [{ flip: x, side: third, numbering: against, first: 141..111/10 }]

  # The corners gain aisles at each walkway, which shifts the numbers behind home.
  - name: グリーン front
    <<: &green { level: green, gate: 8, depth: 0.91, seatWidth: 0.47, aisleWidth: 0.9 }
    side: first x7, -, third x7
    edge: 33.2,-19.4 /4~-57 19.7,-26.7 /7 -19.7,-26.7 /4~-57 -33.2,-19.4
    rows: 1-9
    height: 2.4
    rise: 0.27
    walkway: 1.4
    first: 1..141/10
    seats: 9>10 x4, 10 x7, 9>10 x4
    zone: lower middle
  - name: グリーン middle
    <<: *green
    side: first x9, -, third x9
    edge: 41.2,-24.5 /6~-57 19.7,-36.2 /7 -19.7,-36.2 /6~-57 -41.2,-24.5
    rows: 10-20
    height: 5.1
    rise: 0.34
    walkway: 1.2
    first: 1..181/10
    seats: 10
    zone: lower middle upper
  - name: グリーン back
    <<: *green
    side: first x11, -, third x11
    edge: 50.5,-30.6 /8~-57 19.7,-47.3 /7 -19.7,-47.3 /8~-57 -50.5,-30.6
    rows: 21-35
    height: 8.9
    rise: 0.435
    first: 1..81/10, - x2, 101..211/10
    seats: 10 x9, - x2, 10 x12
    firstRow: 21 x11, 31 x3, 21 x9
    lastRow: 35 x8, 33, 35 x14
    zone: upper

  - name: SMBC
    <<: *lettered
    level: smbc
    side: first
    gate: '-'
    edge: 49.6,34.3 /5~-5 37.9,8.9 35.1,4 /3 24.2,-9.2 22.4,-11.7
    back: 59,30.3 /5~-5 46.8,3.9 44,-1 /3 35.7,-15.8 34.1,-18.6
    rows: A-H J-P
    walkway: 2.2
    first: 1..91/10
    seats: 10 x9, 6
    lastRow: L x5, M x2, N, O, P
    copies: [{ flip: x, side: third, numbering: against, first: 91..1/10 }]

  - name: アイビー
    level: ivy
    side: first
    edge: 61.6,32.8 /2 57,22.7 55,18.5 /2 49.9,8.4 47.4,3.8 /3 39,-11 36.5,-15 33.7,-19.4
    height: 2.4
    seatWidth: 0.47
    aisleWidth: 0.9
    first: 1..101/10
    seats: 10
    bands:
      - { rows: 1-11, rise: 0.23, walkway: 1.4, zone: middle, seats: '10 x2, 8, 10 x2, 9, 10 x3, 8, 9' }
      - { rows: 12-23, rise: 0.315, walkway: 1.25, zone: middle, omit: { 12-19: 21-26 51-56 } }
      - { rows: 24-40, rise: 0.38, zone: upper, omit: { 24-30: 11-15 41-45 71-75 } }
    copies:
      - flip: x
        name: ブリーズ
        level: breeze
        side: third
        numbering: against
        first: 101..1/10
        bands: [{}, { omit: { 12-19: 55-60 85-90 } }, { omit: { 24-30: 36-40 66-70 96-100 } }]

  - name: アルプス front
    <<: &alps { level: alps, side: first, gate: 1, depth: 0.628, seatWidth: 0.65, aisleWidth: 0.8, colour: '#3b8f62' }
    edge: 69.4,77.9 68.6,74.7 67.4,68.1 64.1,59.5 59.3,51.5 54.9,43.3 53,38.9
    back: 78.2,78.9 77.4,74.6 76.8,64.7 73.5,56.1 68.7,48.1 64.3,39.9 62.4,35.5
    rows: 1-15
    height: 1.2
    rise: 0.17
    walkway: 2.6
    first: 1, 11..91/20
    seats: 4, 13 x4, 6
    lastRow: 11, 10, 9, 11, 14, 15
    zone: lower
    copies: [{ <<: &third { flip: x, side: third, gate: 14, numbering: against }, first: '91..11/20, 1', seats: '5, 13 x4, 4' }]
  - name: アルプス middle
    <<: *alps
    edge: 80.4,82.2 78.2,76 /5 65.1,39.7 62.8,33.3
    height: 3.9
    rise: 0.22
    first: 11..131/20
    seats: 9, (10, 11) x2, 10, 9
    zone: middle
    bands:
      - { rows: 16-27, walkway: 1.8 }
      - { rows: 28-42, walkway: 1.6, omit: { 28-42: 11, 40-42: 71-76 } }
    copies:
      - <<: *third
        first: 121..21/20, 6
        bands: [{}, { first: '121..21/20, 7', omit: { 28-42: 7-8, 41-42: 25-30 } }]
  - name: アルプス back
    <<: *alps
    edge: 100.6,79.2 99.2,74.9 97.2,69.1 /5 84.2,32.8 81,23.9
    rows: 43-63
    height: 10
    rise: 0.25
    first: 1, 11..131/20
    seats: 6, 9, (10, 11) x2, 10, 13
    lastRow: 60 x2, 63 x6
    zone: upper
    copies: [{ <<: *third, first: 141..1/20, omit: { 43-44: 107-110 } }]

  - name: 外野 front
    <<: &outfield { level: outfield, side: right, gate: 23, supporters: home, depth: 0.625, seatWidth: 0.42, aisleWidth: 0.7, colour: '#3b8f62' }
    edge: 9.9,118.6 15.7,118.2 24.6,116.7 33.4,114.6 40.3,112.4 46.1,110.1 52.2,106.9 57.4,103.1 62.8,98.2 65.3,94.8 68.9,89.3 71,83.9
    back: 10,137.7 18,137.2 28.4,135.4 39,132.8 46.6,130.4 54,127.4 62.7,122.8 70.4,117 77.1,110.6 80.7,106.1 85.7,97.9 90.1,87.9
    height: 2.2
    rise: 0.24
    bands:
      - { rows: 1-7, zone: lower, first: '1, 25, -, 85, 113, 145, 173, - x2, 265, 293', seats: '9, 14, -, 9, 8, 10, 9, - x2, 10, 8' }
      - rows: 8-31
        walkway: 1.8
        zone: lower middle
        first: 1, 21..291/30
        seats: 15, 22>24, 22>25, 16>17, 15>17, 17>21 x2, 17>20, 10>13, 17>21, 16>24
        firstRow: 8 x2, 9, 8 x4, 9, 8 x3
        omit: { 18-21: 1-15, 22-31: 1-7 }
    copies:
      - <<: &left { flip: x, side: left, numbering: against }
        gate: 16 x5, 16 18 x6
        supporters: home x5, - x3, visitor x3
        bands:
          - zone: lower x6, lower visitor x5
            first: 344, 314, -, 252, 225, 193, 165, - x2, 72, 43
            seats: 9, 14, -, 12, 9, 10 x2, - x2, 13, 11
          - { zone: 'lower middle & - x6, visitor x5', first: 341..41/30, lastRow: '13, 31 x10' }
  - name: 外野 corner
    <<: *outfield
    edge: 82.2,86 82.6,84.4
    back: 90.3,87.6 91.6,82.4
    rows: 20-31
    height: 6.8
    rise: 0.24
    walkway: 3.4
    first: 321
    seats: 3>10
    zone: middle
    copies: [{ <<: *left, first: 1, gate: 16 18, zone: middle visitor, supporters: visitor }]
  - name: 外野 back
    <<: *outfield
    edge: 15.2,139.2 20,138.8 /4~-12 56.4,128.6 /2~-7 70.5,119.2 /2~-9 82.8,105.9 87.4,98.7 91,90.4 91.9,87.9 93.6,82
    back: 16.4,151.7 21,151.3 /4~-12 61.5,140.2 /2~-7 78.7,128.7 /2~-9 92.9,113.4 98.6,104.5 103.2,95 104.4,91.6 107.5,80.6
    rows: 32-52
    height: 9.9
    rise: 0.255
    depth: 0.615
    first: 11, 21..291/30, 321, 331
    seats: 9, 21>24 x4, 19>23 x2, 20>23 x2, 19>23 x2, 5>7, 13>25
    firstRow: 42, 32 x10, 42, 32
    omit: { 32-41: 81-87 125-134 }
    zone: upper
    copies:
      - <<: *left
        skip: 1
        first: 341..41/30, 31, 1
        omit: { 32-41: 145-153 221-227 265-274 }
        gate: 16 x5, 16 18 x8
        zone: upper x6, upper visitor x7
        supporters: home x5, - x2, visitor x6

solids:
  # The edge is drawn over the first rows that stay dry. The real one is up to 8 m further forward, but so high
  # that rain reaches the rows under it.
  - {
      name: 銀傘,
      kind: canopy,
      colour: '#b9bfc4',
      along: &infield '-61.6,32.8 -47.4,3.8 -33.4,-19.4 /4~57 -19.7,-26.7 19.7,-26.7 /4~57 33.4,-19.4 47.4,3.8 61.6,32.8',
      setback: 9.2,
      depth: 29,
      bottom: 27>24,
      top: 28>26,
    }
  - { name: suites under the roof, kind: suites, colour: '#4c5a54', along: *infield, setback: 31, depth: 6.5, bottom: 19.5, top: 23.5 }
  - { name: ribbon on the suites, kind: ribbon, colour: '#f6d515', along: *infield, setback: 30.8, depth: 0.2, bottom: 18.4, top: 19.5 }
  - { name: infield back wall, kind: wall, colour: '#7f8a82', along: *infield, setback: 35.2, depth: 0.5, bottom: 14, top: 19.5 }
  - { name: roof columns, kind: pillar, colour: '#c5c9c6', shape: round, at: '8.5,-59 19.7,-59 42.8,-53.1 60.6,-36.8 78.2,-6.6 86.2,8.9', width: 0.6, bottom: 13, top: 19.5, copies: [flip: x] }
  - { name: roof lights, kind: lights, colour: '#8e969c', along: '49,-15 63,9', depth: 1, bottom: 28, top: 32, copies: [flip: x] }
  - { name: press seats, kind: wall, colour: '#6f7a73', along: '14,-47.3 -14,-47.3', depth: 9, top: 9>12.6 }
  - { name: broadcast seats, kind: wall, colour: '#6f7a73', along: '14,-56.3 2.9,-56.3', depth: 4.6, top: 13>15 }
  - { name: light towers, kind: tower, colour: '#aab1b5', at: &towers '107,42 73,138', width: 7, depth: 2.5, top: 36, copies: [flip: x] }
  - { name: tower lights, kind: lights, colour: '#8e969c', at: *towers, width: 17, depth: 2.8, bottom: 36, top: 45, copies: [flip: x] }
  - { name: scoreboard, kind: wall, colour: '#242a2a', along: '-15.3,140 15.3,140', depth: 7, top: 27 }
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-14.88,139.6 14.88,139.6', depth: 0.4, bottom: 17.5, top: 25.82 }
  - { name: clock tower, kind: wall, colour: '#242a2a', along: '-3.6,140 3.6,140', depth: 6, bottom: 27, top: 33 }
  - { name: clock, kind: pole, colour: '#e9e9e0', along: '-1.6,139.8 1.6,139.8', depth: 0.2, bottom: 28.4, top: 31.6 }
  - { name: flagpoles, kind: pole, colour: '#d9dcdd', at: '-13,143 /4 13,143', width: 0.2, depth: 0.2, bottom: 27, top: '36 x2, 42, 36 x2' }
  - { name: national flag, kind: flag, colour: '#ffffff', along: '0.1,143 3.7,143', depth: 0.05, bottom: 39.5, top: 41.9 }
  - { name: pennants, kind: flag, colour: '#f6d515', at: '-11.4,143 -4.9,143 8.1,143 14.6,143', width: 3, depth: 0.05, bottom: 33.9, top: 35.9 }
  - { name: batter's eye, kind: wall, colour: '#173c2e', along: '-9.7,121 9.7,121', depth: 19, top: 9>12 }
  - { name: apron behind the fence, kind: wall, colour: '#8b908a', along: '10,118 /4~-18 46,109.4 /6~-34 70.2,84 69.3,78.6', setback: 0.3, depth: 7, top: 2, copies: [flip: x] }
  - { name: camera decks, kind: wall, colour: '#49684c', along: '9.7,130 14,130', depth: 10, top: 6.5, copies: [flip: x] }
  - { name: boards on the outfield rim, kind: wall, colour: '#2a5a44', along: '16.5,152.8 /4~-27 62,141.2 /4~-29 93.8,114 /3~-20 108.6,81', bottom: 15, top: 19, copies: [flip: x] }
  - { name: boards on the Alps rim, kind: wall, colour: '#2a5a44', along: '113.4,74.6 93.9,19.4', bottom: 15, top: 19, copies: [flip: x] }
  - { name: fence between infield and Alps, kind: net, colour: '#39463f', along: '52.2,37.2 92.8,18.9', faces: '60,0', depth: 0.05, bottom: '1, 14', top: '4.5, 18', copies: [flip: x] }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: &backstop '0,-18.6 11,-18.6 17.6,-12.8 21.8,-11.6', depth: 0.05, bottom: 1, top: 10, copies: [flip: x] }
  - { name: backstop wall, kind: fence, colour: '#17503a', along: *backstop, top: 1, copies: [flip: x] }
  - {
      name: infield mesh,
      kind: net,
      colour: '#2a2f33',
      along: &foul '21.8,-11.6 34.7,4.2 37.5,9.1 49.2,34.4 52.6,39.1 54.5,43.5 63.7,59.7 66.8,67.4',
      depth: 0.05,
      bottom: 1,
      top: 3.6,
      copies: [flip: x],
    }
  - { name: foul wall, kind: fence, colour: '#17503a', along: *foul, depth: 0.2, top: 1, copies: [flip: x] }
  - { name: dirt in foul ground, kind: ground, colour: '#4a3b31', outline: '0,-3.2 0,-14 9,-13 19,-6 34,19 28.2,27 2.6,1.6', top: 0.02, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#17503a', along: '24.2,-9.2 35.1,4', setback: -2.2, depth: 1.9, top: 1.1, copies: [flip: x] }

layouts:
  - { id: baseball, type: baseball }

anchors:
  - { level: toshiba, seats: { n75: '0,-19', n34: '20,-13', n114: '-20,-13' } }
  - { level: green, seats: { r35 n105: '0,-60' } }
  - { level: smbc, side: first, seats: { n90: '24,-9', n51: '38,9', n21: '45,23', n1: '49,34' } }
  - { level: smbc, side: third, seats: { n11: '-24,-9', n50: '-38,9', n80: '-45,23', n100: '-49,34' } }
  - { level: ivy, seats: { r40 n90: '68,-27', r40 n21: '87,8' } }
  - { level: alps, side: first, seats: { n96: '53,39', r2 n31: '68,67', n1: '69,77', r63 n143: '93,20', r63 n51: '106,57' } }
  - { level: alps, side: third, seats: { n1: '-53,39', n63: '-68,67', n94: '-69,77' } }
  - level: outfield
    side: right
    seats: { n299: '70,86', n180: '56,104', n113: '41,112', n38: '23,117', n1: '10,119', r52 n171: '70,134', r52 n11: '17,151' }
  - { level: outfield, side: left, seats: { n43: '-70,86', n165: '-56,104', n230: '-41,112', n314: '-23,117', n351: '-10,119' } }

sources:
  - Field, capacity and light towers, Wikipedia's 阪神甲子園球場
  - Rows, bands of numbers and plan, a partial transcription of the official chart in https://github.com/chiq7/seat-navi
  - Seat classes, https://www.weblio.jp/content/座席区分 and https://hinohara-tofu.com/koushien
  - Treads and rake, https://toyokeizai.net/articles/-/49283?page=4
  - Roof and rain, https://tigars2023.online/weather/ and https://tigars2023.online/rainykohshien/
  - Gates, http://michinoku2005.whitesnow.jp/stadiumguide_koshien3.html
  - Visitors' section, https://simplelifehacks.work/?p=5248
  - Screen, https://newswitch.jp/index.php/p/16874

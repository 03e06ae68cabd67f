name: みずほPayPayドーム福岡 | Mizuho PayPay Dome Fukuoka
reading: みずほぺいぺいどーむふくおか
aliases:
  [
    みずほPayPayドーム,
    PayPayドーム,
    福岡PayPayドーム,
    ペイペイドーム,
    ペイドー,
    みずほドーム,
    福岡ドーム,
    ふくおかどーむ,
    福岡ヤフオク!ドーム,
    ヤフオクドーム,
    福岡Yahoo! JAPANドーム,
    ヤフードーム,
    ヤフド,
    PayPay Dome,
    Fukuoka Dome,
  ]
city: 福岡・中央区 | Chuo, Fukuoka
kind: baseball
dataVersion: 1
fingerprints: ['09722de3054b']

ticket:
  example: 3塁側 13通路 48列 26番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2024-04
  note: >-
    1列の席数（±2席）と高さは推定です。ホームランテラスの番号とスーパーボックスの部屋の位置は不明です。最後列の後ろの席とボックス席は含みません。
    | Heights are estimates, and row lengths are good to 2 seats. Terrace numbers and the places of the Super Boxes are unknown. Counters behind the last row and group boxes are left out.
published: { seats: 40062, layout: baseball }
middle: 0,49

levels:
  arena: アリーナ | Arena
  infield: 内野 | Infield | スタンド, 1階
  outfield: 外野 | Outfield | スタンド, 1階, 外野指定席, 外野自由席
  field: コカ・コーラシート | Coca-Cola Seats | コカ・コーラ, フィールドシート, コカ・コーラシートSS, コカ・コーラシートS, コカ・コーラシートA, コカ・コーラシートB
  terrace: ホームランテラス | Home Run Terrace | テラス
  4f: スーパーボックス4階 | Super Box 4F | 4階, スーパーボックス, バルコニー
  5f: スーパーボックス5階 | Super Box 5F | 5階, スーパーボックス, バルコニー
  6f: スーパーボックス6階 | Super Box 6F | 6階, スーパーボックス, バルコニー
# The outfield restarts rows and numbers, so ライト is never 1塁側.
sides:
  first: 1塁側 | 1B side
  third: 3塁側 | 3B side
  right: ライト | Right field | 1塁側外野, 外野1塁側
  left: レフト | Left field | 3塁側外野, 外野3塁側
zones:
  backnet: バックネット裏 | Behind home
  premium: みずほプレミアムシート | Premium Seat | プレミアムシート, プレミアムシートS, プレミアムシートSS, みずほプレミアムシートS, みずほプレミアムシートSS
  bench: ベンチサイドシート | Bench-side Seat | ベンチサイド
  s: 内野指定席S | Reserved S | 内野指定席SS
  a: 内野指定席A | Reserved A
  b: 内野指定席B | Reserved B | 内野指定席C
  home: ホークス応援席 | Home supporters | ホーム応援席, ソフトバンク応援席
  visitor: ビジター応援席 | Visiting supporters | ビジター応援指定席, ビジター指定席

field:
  fence: -69.9,69.9 -66,76 -44,99 -17,118 -8,121.4 0,121.8 8,121.4 17,118 44,99 66,76 69.9,69.9
  fenceHeight: 4.2
  fenceColour: '#17483a'
  poleHeight: 30
  poleColour: '#f2cf1d'
  infield: cutouts
  grass: '#3c8a45'
  dirt: '#8f5538'
  homeDugout: first
  teamColour: '#f5c400'

building:
  rim: about 0,49 108<0 /36 108<360
  wallTop: 36
  wallColour: '#7f8489'
  floorColour: '#85888a'
  seatColour: '#2f5a4a'
  roof: { shape: dome, pattern: trusses, eave: 36, apex: 68, colour: '#565b61', lineColour: '#9197a0' }

# One tier, in a circle of 5° blocks that each own a band of 20 numbers. Rows are whole rings, so the front
# row is 19 behind home, 1 along the lines and 26 by the poles. The block astride the axis has no side.
stands:
  - name: 内野 front
    level: infield
    side: '-, first x25'
    edge: about 0,49 51.9<-2.2 /5 51.9<20 /20 51.9<120 51.9<122.4
    height: 1.2
    aisleWidth: 0.9
    first: 1..501/20
    firstRow: 19 x5, 15, 12, 9, 7, 1 x7, 2, 3, 6, 10, 15, 26 x5
    gate: 3 x4, 2 3 x3, 2 x6, 1 2 x4, 1 x9
    aisle: 12 13, 12..1 each 2, 1
    zone: backnet premium x5, premium bench s x2, bench s x4, s a x4, a x3, a b x4, b x4
    colour: 2b4f9e x5, 2f5a4a x21
    # The wall cuts the front rows on the slant.
    omit:
      1: 181-185
      2: 181-184 327-329
      3: 181-182 344-349
      4: 181 347-349
      6: 364-369
      7: 161-164 367-369
      8: 161
      9: 141-148
      10: 141-144 383-390
      11: 141 385-390
      12: 121-126 387-390
      13: 121-123 389-390
      15: 101-107 403-410
      16: 101-104 405-410
      17: 101 407-410
      18: 409-410
      19: 101-420
    bands:
      - { rows: 1-4, rise: 0.16, depth: 0.81, seats: 8 }
      - { rows: 5-12, rise: 0.16, depth: 0.81, seats: 9 }
      - { rows: 13-18, rise: 0.16, depth: 0.81, walkway: 0.72, seats: 10 }
      - { rows: 19-25, height: 4, rise: 0.28, depth: 0.75, walkway: 0.5, seats: '10 x5, 11>12 x21' }
      - { rows: 26-39, rise: 0.3, depth: 0.89, walkway: 1.29, seats: '11>13 x5, 12*2 13*7 14*5 x20, 5>6' }
    copies:
      - { flip: x, skip: 1, side: third, gate: '3 x4, 3 4 x3, 4 x6, 4 5 x4, 5 x9', aisle: '13, 13..24 each 2, 24' }

  # In two halves, so that it keeps to foul ground.
  - name: 内野 corner
    level: infield
    side: first
    edge: about 0,49 67.95<100 /2 67.95<105
    rows: 20-25
    firstRow: 20, 23
    height: 4.28
    rise: 0.28
    depth: 0.75
    walkway: 0.45
    aisleWidth: 0.9 0, 0 0.9
    align: start
    first: 421, +
    seats: 3 5 6*4, 3 5 6
    gate: 1
    aisle: 2
    zone: a b
    copies: [{ flip: x, side: third, gate: 5, aisle: 23 }]

  - name: 内野 rear
    level: infield
    side: '-, first x24'
    edge: about 0,49 86.7<-2.5 /25 86.7<122.5
    height: 10.7
    rise: 0.4
    aisleWidth: 0.9
    add: 0..480/20
    lastRow: 48 x4, 52 x7, 56 x6, 58 x3, 57 x2, 60 x3
    tag: (-, portal) x12, -
    omit: { portal/40-46: 5-10 }
    gate: 3 x4, 2 3 x3, 2 x6, 1 2 x3, 1 x9
    aisle: 13, 12..1 each 2 & 12..1 each 2, 1
    zone: backnet premium x5, s a x7, a x3, a b x6, b x4
    colour: 2b4f9e x4, 59636a x21
    bands:
      - { rows: 40-46, seats: 15 }
      - { rows: 47-54, seats: 16 }
      - { rows: 55-60, seats: 17 }
    copies:
      - { flip: x, skip: 1 16 17, side: third, gate: '3 x4, 3 4 x3, 4 x6, 4 5 x3, 5 x9', aisle: '13, 13..24 each 2 & 13..24 each 2, 24' }

  # One run of numbers, from the left-field end to the right. The batter's eye takes those in the middle.
  - name: 外野
    level: outfield
    side: left x12, right x12
    edge: about 0,49 73<237.6 73<235 /22 73<125 73<122.4
    rows: 1-16
    height: 6
    rise: 0.28
    depth: 0.75
    walkway: 1.2
    aisleWidth: 0.9
    first: 1..461/20
    seats: 5>7, 12*3 13*8 14*5 x22, 5>7
    omit: { 1-16: 208-266, 1-5: 201-207 }
    gate: 6 x7, 6 7 x2, 7 x6, 7 8 x2, 8 x7
    aisle: 25 x2, 26..27 each 3, 28 x4, 29 x3, 30..32 each 3 & 25..28 each 3, 29 x4, 30..31 each 3, 32 x2
    zone: visitor x6, visitor home x3, home x15
    supporters: visitor x6, - x6, home x12

  - name: 外野
    level: outfield
    side: left x11, right x12
    edge: about 0,49 86.2<237.5 /23 86.2<122.5
    skip: 12
    height: 11
    rise: 0.4
    depth: 0.77
    aisleWidth: 0.9
    add: 0..440/20
    lastRow: 35 x6, 27 x11, 35 x5, 31
    tag: (portal, - x2) x3, portal, before, -, after, (portal, - x2) x3, portal
    omit: { portal/17-23: 5-10, before/17-27: 9-16, after/17-27: 1-7 }
    gate: 6 x7, 6 7 x2, 7 x5, 7 8 x2, 8 x7
    aisle: 25 x2, 26..28 each 3, -, 29..31 each 3, 32 x2
    zone: visitor x6, visitor home x3, home x14
    supporters: visitor x6, - x6, home x11
    bands:
      - { rows: 17-24, seats: 15 }
      - { rows: 25-30, seats: 16 }
      - { rows: 31-35, seats: 17 }

  - name: コカ・コーラシート
    level: field
    side: first
    layouts: baseball
    edge: 32,11.8 34.6,22 37.4,27 42,35.2 47.6,43.3 51.6,50.7 56.2,57.8
    rows: A-F
    height: 0.1
    rise: 0.12
    depth: 0.7
    aisleWidth: 0.7
    align: start
    first: 1, 21, 31..91/20
    seats: fit<20, fit<10, fit<20 x2, 10 16 18*4, 12 17 17
    firstRow: A x5, D
    lastRow: D x2, F x4
    colour: '#c62f2f'
    gate: 2
    copies: [{ flip: x, side: third, gate: 4 }]

  - name: ホームランテラス
    level: terrace
    side: right
    layouts: baseball
    knownTo: row
    edge: 21,115.2 /3 44,99 /3 62.4,79.8
    setback: 0.6
    rows: 1-3
    height: 3.5
    rise: 0.25
    depth: 0.9
    seatWidth: 0.6
    first: +
    seats: 14
    copies: [{ flip: x, side: left, lastRow: 2 }]

  - name: スーパーボックス
    level: 4f
    knownTo: block
    edge: about 0,49 101<-110 /44 101<110
    rows: 1-2
    height: 22.6
    rise: 0.4
    depth: 0.9
    thickness: 0.5
    seatWidth: 0.6
    first: +
    seats: 6
    copies: [{ level: 5f, height: 26 }, { level: 6f, height: 29.4 }]

solids:
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-29,144 29,144', bottom: 18.5, top: 33.5, depth: 1 }
  - { name: side screens, kind: screen, colour: '#20242c', along: 'about 0,49 102<127 /2 102<162', bottom: 22, top: 32, depth: 1, copies: [flip: x] }
  - { name: batter's eye, kind: wall, colour: '#1b3a31', along: 'about 0,49 73<172.8 /4 73<187.1', top: 6.5>11.4, depth: 13.2 }
  - { name: upper batter's eye, kind: wall, colour: '#1b3a31', along: 'about 0,49 86.2<175.4 /2 86.2<184.7', top: 11.6>15.8, depth: 8.6 }
  - { name: camera deck, kind: wall, colour: '#1b3a31', along: 'about 0,49 73<187.1 /2 73<190', top: 6, depth: 3.7 }
  - { name: old outfield wall, kind: wall, colour: '#17483a', along: 'about 0,49 72.6<110 /12 72.6<170', top: 5.84, depth: 0.3, copies: [flip: x] }
  - { name: terrace decks, kind: ground, colour: '#6b6f6c', along: '66,76 44,99 17,118 8,121.4', setback: 0.2, depth: 7, top: 3.4, copies: [flip: x] }
  - { name: footing of the ring, kind: ground, colour: '#85888a', along: 'about 0,49 93<0 /24 93<360', top: 12.6>16.6, depth: 12 }
  - { name: group boxes, kind: wall, colour: '#7a6a55', along: 'about 0,49 86.7<-72.5 /2 86.7<-82.5', top: 10.7>17, depth: 13.6 }
  - { name: wall behind the stand, kind: wall, colour: '#5d6369', along: 'about 0,49 104.2<2.5 /36 104.2<362.5', top: 22.4, depth: 3 }
  - { name: Super Boxes, kind: suites, colour: '#8b9097', along: 'about 0,49 103.3<-110 /22 103.3<110', bottom: 22.6, top: 32.8, depth: 4 }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: &backstop 'about 0,49 66.8<-20 /9 66.8<20', depth: 0.05, bottom: 4, top: 14, layouts: baseball }
  - { name: backstop wall, kind: fence, colour: '#17483a', along: *backstop, depth: 0.3, top: 4 }
  - name: infield nets
    kind: net
    colour: '#2a2f33'
    along: 22.6,-13.6 21.4,-10.2 31.6,11.8 34.2,22.1 37,27.2 41.6,35.4 47.2,43.5 51.4,50.8 58,56.8 69.6,68.4
    depth: 0.05
    bottom: 0.8
    top: 6
    layouts: baseball
    copies: [flip: x]
  - { name: dugouts, kind: dugout, colour: '#17483a', along: '20.6,-8.6 29.4,4.6', depth: 2.2, top: 2.1, layouts: baseball, copies: [flip: x] }
  - { name: ring lights, kind: lights, colour: '#3a3f47', at: 'about 0,49 99<22 /7 99<141', width: 17, depth: 1.5, bottom: 35, top: 37.5, copies: [flip: x] }

layouts:
  - { id: baseball, type: baseball }
  - id: end
    type: concertEnd
    stage: { front: '0,97', width: 62, depth: 16, deck: 2.2, truss: 23, towers: '-27,28 27,28' }
    close: [外野]
    closeBeyond: 82
    floor: &floor
      level: arena
      front: 0,92
      bands: [A1..A17, B1..B17, C1..C17, D1..D15, E1..E13, F1..F11, G1..G7]
      rows: 15
      seats: 12
      seatWidth: 0.46
      depth: 0.8
      aisleWidth: 1
  - id: centre
    type: concertCenter
    stage: { front: '0,37', width: 24, depth: 24, deck: 2.2, truss: 26 }
    floor: { <<: *floor, front: '0,97' }

anchors:
  - level: infield
    side: first
    seats: { n5: '0,-19', n101: '23,-13', n141: '31,-4', n181: '36,6', n221: '40,15', n281: '47,27', n341: '53,40', n381: '60,49', n421: '67,61', n441: '71,68', n501: '64,86' }
  - { level: infield, side: third, seats: { r48 n26: '-7,-44', r15 n146: '-35,-4' } }
  - level: outfield
    seats: { n1: '-62,88', n61: '-52,101', n121: '-37,113', n181: '-19,120', n301: '19,120', n361: '37,113', n421: '52,101', n464: '62,88' }
  - level: field
    side: first
    seats: { n1: '33,10', n21: '35,25', n31: '37,28', n51: '41,36', n71: '47,43', n91: '54,50', n107: '59,57' }

sources:
  - Capacity and names, https://en.wikipedia.org/wiki/Mizuho_PayPay_Dome_Fukuoka
  - Dimensions, https://buraizu.xyz/2017/05/09/野球場に行こう-その５/
  - Blocks, rows and plan, LiveWalker's seat chart of 2024-04-26, https://www.livewalker.com/
  - Row lengths of nine blocks, and the places of gates, https://github.com/chiq7/seat-navi
  - Rake, https://toyokeizai.net/articles/-/48200
  - Ticket forms, https://melburn119.tistory.com/876 and https://shizenfan.com/yahuoku-benchside/
  - Screens, http://column.sp.baseball.findfriends.jp/?pid=column_detail&id=016-20190121-02
  - Concerts, https://travelzaurus.com/fukuokadome_seats
  - The extent of each seat class, and the blocks that each gate serves, are estimates

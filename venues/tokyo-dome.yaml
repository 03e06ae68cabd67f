name: 東京ドーム | Tokyo Dome
reading: とうきょうどーむ
aliases: [ビッグエッグ, BIG EGG, 東京D]
city: 東京・文京区 | Bunkyo, Tokyo
kind: baseball
dataVersion: 1
fingerprints: [d4fd00aa5eed]

ticket:
  example: 1階 3塁側 B31ブロック 33列 130番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2023-02
  note: >-
    バルコニー席の座席番号は不明です。ボックス席とスイートは含みません。高さは±2mほどの推定です。
    | Balcony seat numbers are unknown, and boxes and suites are left out. Heights are good to about 2 m.
published: { seats: 43500, layout: baseball }
middle: 0,45

levels:
  arena: アリーナ | Arena
  1f: 1階 | Level 1 | 内野, スタンド
  outfield: 外野 | Outfield | 1階, スタンド
  excite: エキサイトシート | Excite Seats | エキサイト
  balcony: バルコニー | Balcony | プレミアムラウンジ
  # Not 上段 alone: sellers also call the back of 1階 and of the outfield that.
  2f: 2階 | Level 2 | 内野, 上段内野, 上段中央, スタンド, 天空席, 天井席
sides:
  first: 1塁側 | 1B side
  third: 3塁側 | 3B side
  right: ライト | Right field | 1塁側
  left: レフト | Left field | 3塁側
zones:
  backnet: バックネット裏 | Behind home | ネット裏, 中央
  star: スターシート | Star Seat | スターシートA, スターシートB
  aurora: オーロラシート | Aurora Seat | オーロラシートA, オーロラシートB
  s: 指定席S | Reserved S
  a: 指定席A | Reserved A
  b: 指定席B | Reserved B
  c: 指定席C | Reserved C
  d: 指定席D | Reserved D
  sky: スカイシート | Sky Seat | スカイシートA, スカイシートB, スカイシートC
  home: 巨人応援席 | Home supporters | ジャイアンツ応援席, ホーム応援席
  visitor: ビジター応援席 | Visiting supporters | ビジター応援, ビジターチーム応援席

field:
  fence: -70.7,70.7 /4~-16 -42.1,101.6 /4~-14 -9,120.4 /4~-36 9,120.4 /4~-14 42.1,101.6 /4~-16 70.7,70.7
  fenceHeight: 4
  fenceColour: '#14513c'
  poleHeight: 28
  infield: cutouts
  grass: '#3f8f47'
  dirt: '#a3583a'
  homeDugout: first
  teamColour: '#f47a1f'

building:
  rim: -99,72 -76,100 -48,122 -18,139 0,142 18,139 48,122 76,100 99,72
  wallTop: 38
  wallColour: '#9aa2ab'
  floorColour: '#7d838b'
  seatColour: '#2457b0'
  roof: { shape: dome, pattern: quilt, eave: 38, apex: 61.7, colour: '#ece7d8', lineColour: '#b5af9f' }

# Each block owns a band of 20 numbers, which grow away from home on both sides. The block behind home
# is the first bay of the first-base half, and has no side.
stands:
  - name: 1階
    level: 1f
    side: '-, first x23'
    edge: -2.2,-21 2.2,-21 /6~42 22.9,-9.6 /8 51.2,24 /9~38 64.6,66.2
    height: 1
    depth: 0.77
    seatWidth: 0.46
    aisleWidth: 0.9
    first: 1..461/20
    firstRow: 1 x2, 4 x7, 3 x3, 1 x5, 2, 3, 4, 6, 8, 10, 20
    lastRow: 39 x3, 40, 45, 47 x18, 41
    gate: 22 x5, 21 22 x2, 21 x5, 20 21 x3, 20 x9
    aisle: 24, 24..2 & 25, 25..3
    bands:
      - rows: 1-26
        rise: 0.17
        walkway: 1.2
        block: A25..A02
        seats: 7>11 x7, 10 x8, 9>11 x6, 10>11 x2, 11
        zone: backnet star x5, aurora s x8, s a x2, a x5, a b, b x3
      - rows: 27-47
        rise: 0.255
        block: B25..B02
        seats: 11, 12>14 x3, 12>16 x3, 11 x8, 11>12, 12>14 x8
        zone: backnet star x4, aurora s x5, s a x3, a x3, b x9
        omit: { 27-36: 31-34 41-43 91-96 101-103 150-151 161-162 210-211 221-223 }
    copies:
      - flip: x
        skip: 1
        side: third
        lastRow: 39 x3, 40, 45, 47, 35 x3, 47, 39 x5, 47 x8, 41
        gate: 22 x5, 22 23 x2, 23 x5, 23 24 x3, 24 x9
        aisle: 23..46 & 24..47
        bands: [{ block: A25..A48 }, { block: B25..B48 }]

  - name: 1階 corner
    level: 1f
    side: first
    block: A01
    edge: 74,66.3 73,70.2
    back: 94,66.4 91.5,77.5
    rows: 15-40
    height: 3.4
    rise: 0.22
    depth: 0.74
    first: 481
    seats: 7>20
    gate: 20
    aisle: 1 2
    zone: b
    copies: [{ flip: x, side: third, block: A49, gate: 24, aisle: 47 48, zone: b visitor, supporters: visitor }]

  - name: 外野
    level: outfield
    side: right
    block: F20..F11
    edge: 72.6,70.5 68.9,75.6 64,81.9 /3~10 45.2,100.3 /4~12 16,118.3 7,121.6
    back: 91,78 85,87 78,96 /3~10 57,116 /4~12 24,137 12,141
    rows: 1-21
    height: 4.6
    rise: 0.29
    depth: 0.66
    seatWidth: 0.43
    aisleWidth: 0.9
    first: 501..681/20
    seats: fit<20 x9, 16
    firstRow: 1 x9, 5
    lastRow: 18, 21 x8, 10
    omit: { 15-21: 537-540 541 577-580 581 617-620 621 657-660 661 675-680 }
    gate: 25
    aisle: 58 x3, 57 x2, 56 x2, 55 x2, 54
    zone: home
    supporters: home
    copies:
      - flip: x
        skip: 10
        side: left
        block: F01..F10
        gate: 11
        aisle: 49 x3, 50 x2, 51 x2, 52 x2, 53
        zone: visitor x3, visitor home x3, home x4
        supporters: visitor x3, - x3, home x4

  - name: エキサイトシート
    level: excite
    side: first
    layouts: baseball
    block: G15..G03
    edge: 30.4,7.8 /4 41.2,22.6 /4 52.4,39.8 /2 59,50 /3 68.6,61
    rows: 1-6
    height: 0.1
    rise: 0.1
    depth: 0.75
    first: 1..121/10
    seats: 7
    lastRow: 6 x3, 5, 6 x5, 5, 4, 3, 1
    gate: 20 21
    colour: '#c9452c'
    copies: [{ flip: x, side: third, block: G35..G47, gate: 23 24 }]

  - name: バルコニー
    level: balcony
    side: first
    knownTo: row
    block: C48..C01
    edge: 48.6,-23.4 /8 68.6,-0.6 /10~12 85.2,27.6 /8~20 89,46.8 /7~18 86.4,64.6 /7~14 75,85.4 /8~8 56,104.6
    rows: 1-5
    height: 15
    rise: 0.4
    depth: 0.9
    thickness: 1
    seatWidth: 0.55
    aisleWidth: 0.5
    seats: fit<6
    lastRow: 5 x26, 4 x7, 3 x9, 2 x6
    gate: 30
    colour: '#7d2b35'
    copies: [{ flip: x, side: third, block: C50..C97, gate: 33 }]

  - name: 2階
    level: 2f
    side: '-, first x25'
    edge: -3,-47 3,-47 /6~38 35.4,-31 /8~14 73.4,12.6 /3~12 83.4,31.6 /6~50 78.4,70.4 /2 69.8,81.6
    depth: 0.8
    seatWidth: 0.46
    aisleWidth: 0.9
    height: 18.6
    thickness: 1.2
    first: 1..501/20
    lastRow: 33 x2, 32, 31, 30 x2, 29, 28 x3, 27 x4, 26, 25, 23, 21, 18, 15, 11, 8, 5, 3, 1 x2
    gate: 40 41, 40 x25
    aisle: 7 8, 7 x2, 6 7, 6 x2, 5 6, 5 x2, 4 5, 4 x2, 3 4, 3, 2 3, 2 x2, 1 x9
    bands:
      - rows: 1-10
        rise: 0.55
        walkway: 1.3
        block: D26..D01
        seats: 11>14 x7, 12 x7, 13>15 x10, 15 x2
        zone: backnet sky c x6, sky c x12, c d x8
      - rows: 11-33
        height: 24.4
        rise: 0.5
        block: E26..E01
        seats: 14>19 x7, 13 x8, 14>16 x5, 4, - x5
        zone: backnet sky c x6, c x7, c d x3, d x10
        omit: { 11-14: 33-36 41-43 93-96 101-103 152-153 161-163 212-213 221-223 272-273 281-283 313-316 321-323 353-356 361-363 }
    copies:
      - flip: x
        skip: 1
        side: third
        gate: 41
        aisle: 8 x3, 8 9, 9 x2, 9 10, 10 x2, 10 11, 11 x2, 11 12, 12, 12 13, 13 x2, 14 x9
        bands: [{ block: D26..D51 }, { block: E26..E51 }]

solids:
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-19,134 19,134', bottom: 14, top: 24, depth: 1 }
  - { name: screen wings, kind: screen, colour: '#20242c', along: '19.2,134 57,111.5', bottom: 14, top: 21.5, depth: 1, copies: [flip: x] }
  - { name: batter's eye, kind: wall, colour: '#163a30', along: '-15,126 -6,129 6,129', top: 13.5, depth: 0.6 }
  - { name: outfield back wall, kind: wall, colour: '#4c5866', along: '81,84.5 75,92.5 /3~10 54.4,112.6 /4~12 22.4,132.6 0,135', top: 14, depth: 0.5, copies: [flip: x] }
  - { name: fence ribbons, kind: ribbon, colour: '#f47a1f', along: '63.3,80.6 /3~12 41.9,101.4 /2~7 26,111.7', bottom: 2.5, top: 3.7, depth: 0.1, copies: [flip: x] }
  - { name: outfield pillars, kind: pillar, colour: '#c9ccd0', shape: round, at: '71.7,89.6 58.6,103.2 44.6,114.4 28.5,124.6', width: 0.7, bottom: 9, top: 14, copies: [flip: x] }
  - { name: suites, kind: suites, colour: '#5b6068', along: '0,-51.5 /7~44 38.5,-34.5 48.6,-24', bottom: 14.4, top: 17.8, depth: 6, copies: [flip: x] }
  - { name: press seats, kind: wall, colour: '#6c737c', along: '-38.6,-36 -43.4,-31 -51.6,-21.4', depth: 8, top: 8>10.5 }
  - { name: party boxes, kind: wall, colour: '#6c737c', along: '-57.8,-17.4 -75,2.8', depth: 5.5, top: 9>10.5 }
  - { name: wall behind the balcony, kind: wall, colour: '#8b939c', along: '86.2,65.4 /7~14 75,85.4 /8~8 56,104.6', setback: 2.9, depth: 4, bottom: 14, top: 17.2, copies: [flip: x] }
  - name: upper ribbon
    kind: ribbon
    colour: '#2f6bff'
    along: 0,-47 3,-47 /6~38 35.4,-31 /8~14 73.4,12.6 /3~12 83.4,31.6 /6~50 78.4,70.4
    setback: -0.2
    depth: 0.15
    bottom: 17.5
    top: 18.5
    copies: [flip: x]
  - { name: backstop net, kind: net, colour: '#2a2f33', along: '0,-21 2.2,-21 /6~42 22.9,-9.6', setback: -0.3, depth: 0.05, bottom: 1, top: 11, layouts: baseball, copies: [flip: x] }
  - { name: infield nets, kind: net, colour: '#2a2f33', along: '22.9,-9.6 51.2,24 59.4,36.4 64.4,47 68.8,56.5', setback: -0.2, depth: 0.05, bottom: 1, top: 3.6, layouts: baseball, copies: [flip: x] }
  - { name: backstop wall, kind: fence, colour: '#14513c', along: '0,-21 2.2,-21 /6~42 22.9,-9.6', setback: -0.35, depth: 0.3, top: 1.2, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#14513c', along: '23.6,-8.8 36.6,6.6', setback: -1.4, depth: 2.6, top: 1.5, copies: [flip: x] }
  - { name: roof lights, kind: lights, colour: '#3a3f47', at: '22,-22 50,4 68,38 58,78 32,104', width: 13, depth: 1.5, bottom: 42, top: 44.5, copies: [flip: x] }
  - { name: centre speakers, kind: speaker, colour: '#d5d5d0', shape: round, at: '0,40', width: 6, bottom: 54, top: 58 }

layouts:
  - { id: baseball, type: baseball }
  - id: end
    type: concertEnd
    stage: { front: '0,98', width: 64, depth: 18, deck: 2.2, truss: 23, towers: '-30,28 30,28' }
    close: [外野]
    closeBeyond: 76
    floor: &floor
      level: arena
      front: 0,93
      bands: [A1..A17, B1..B17, C1..C17, D1..D17, E1..E15, F1..F13]
      rows: 15
      seats: 12
      seatWidth: 0.48
      depth: 0.82
      aisleWidth: 1.1
      gate: 11 25
  - id: centre
    type: concertCenter
    stage: { front: '0,40', width: 24, depth: 24, deck: 2.2, truss: 26 }
    floor: { <<: *floor, front: '0,98', bands: [A1..A13, B1..B17, C1..C17, D1..D17, E1..E15, F1..F13, G1..G9] }

anchors:
  - level: 1f
    side: first
    seats: { n4: '0,-21', n81: '15,-20', n121: '22,-14', n181: '32,-2', n241: '42,11', n301: '52,24', n361: '61,37', n401: '67,47', n441: '71,56', n481: '74,67' }
  - level: outfield
    side: right
    seats: { n501: '73,71', n541: '65,82', n561: '59,88', n581: '53,95', n601: '46,100', n621: '38,106', n661: '24,115', F12: '17,118' }
  - level: excite
    side: first
    seats: { n1: '31,8', n41: '43,23', n81: '53,41', n101: '60,50', n127: '70,60' }
  - level: balcony
    within: 4
    seats: { C48: '50,-22', C40: '70,1', C35: '79,15', C30: '86,29', C22: '89,48', C15: '84,65' }
  - { level: balcony, within: 10, seats: { C08: '70,83', C01: '52,98' } }
  - level: 2f
    side: third
    within: 4
    seats: { n6: '0,-48', n61: '-14,-45', n121: '-30,-35', n181: '-45,-22', n241: '-60,-6', n301: '-74,13', n361: '-84,32', n401: '-86,45', n441: '-84,58', n481: '-77,70', n515: '-68,80' }

sources:
  - Dimensions and capacity, https://www.tokyo-dome.co.jp/dome/about/
  - Blocks, rows and plan, LiveWalker's seat chart of 2023-02-15, https://www.livewalker.com/
  - Row lengths, aisles and heights, https://github.com/FEARNOT502/Song2Concert
  - Bands of numbers, http://nobilog.com/tokyo-dome-c-1-33/
  - Rake, https://toyokeizai.net/articles/-/48662
  - Outfield pillars, https://dugoutstart.com/tokyodomegaiyamikire
  - Concert floor, https://livehis.com/house/house_tokyodome2.html and https://livekiti.com/
  - Seat classes are estimated from sellers' listings on チケジャム, 2026

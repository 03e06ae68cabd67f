name: 大阪城ホール | Osaka-Jo Hall
reading: おおさかじょうほーる
aliases: [城ホール, 城ホ, じょうほ, 大阪城国際文化スポーツホール, Osaka Castle Hall]
city: 大阪・中央区 | Chuo, Osaka
kind: concert
dataVersion: 1
fingerprints: [6c69cb62c36b]

ticket:
  example: スタンド Fブロック 9列 14番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-10
  note: >-
    スタンドの列と番号は座席表の席数と一致します。高さは±1.5mほどの推定です。立見の番号は入場順で、場所は決まっていません。
    | The stand's rows and numbers add up to the charted count. Heights are good to about 1.5 m. A standing ticket's number is a queue order, not a place.
# The chart's 13,428 seats, less 4,500 on the floor.
published: { seats: 8928, layout: centre }
# x is east and y north. The usual stage is at the west end.
axes: { x: back, y: right }
middle: 0,0

levels:
  arena: アリーナ | Arena | 1階
  stand: スタンド | Stand | 2階
  box: BOX席 | Box | ボックス席

building:
  wallTop: 16
  wallColour: '#77726b'
  floorColour: '#6e6c69'
  seatColour: '#8a5a44'
  roof: { shape: dome, pattern: trusses, eave: 16, apex: 23, colour: '#46474c', lineColour: '#777a82' }

# Numbers restart in each block and grow anticlockwise. Up to row 12 they run on across the aisles, so one
# number shifts sideways from row to row. The gaps in rows 13–16 are the entrance stairs.
stands:
  - name: ends
    level: stand
    block: B..F each 3
    edge: about 18.7,0 23.44<15 /15 23.44<165
    <<: &bowl { height: 2.8, depth: 0.91, seatWidth: 0.54, aisleWidth: 0.85 }
    bands:
      - { rows: 1-12, rise: 0.364, walkway: 2.45, first: '(1, +, +) x5', seats: 6*2 7*3 8*3 9*3 10 }
      - { rows: 13-22, height: 8, rise: 0.444, first: '(1, 13, 25) x5', seats: 12, omit: { 13-15: 12-24 36, 16: 13-24 } }
    copies: [{ turn: 180, block: I..M each 3 }]

  - name: sides
    level: stand
    block: G
    edge: about 18.7,0 23.44<165 23.44<175 14.8,23.35 /2 0,23.35
    back: about 18.7,0 46<165 46<175 14.8,46 /2 0,46
    <<: *bowl
    lastRow: 22 x2, 20 x2
    bands:
      - { rows: 1-12, rise: 0.364, walkway: 2.45, first: +, seats: '6*2 7*3 8*3 9*3 10, 9*2 10*6 11*4, 12, 12' }
      - { rows: 13-22, height: 8, rise: 0.444, first: +, seats: 12, omit: { 13-15: 12-24, 16: 13-24 } }
    copies:
      - { flip: x, block: H, numbering: against, bands: [{}, omit: { 13-16: 25-36 }] }
      - { turn: 180, block: N, bands: [skip: 3-4, omit: { 13-14: 12-24, 15-16: 13-24 }] }
      - { flip: y, block: A, numbering: against, bands: [{ skip: 3-4, add: 24 }, omit: { 13-16: 25-36 }] }

  - name: BOX
    level: box
    edge: -14.8,-29.95 /1:1.5:1 14.8,-29.95
    rows: 1-3
    height: 5.6
    rise: 0.45
    depth: 1.1
    walkway: 3.4
    seatWidth: 0.7
    first: +
    seats: 8, 12, 8
    colour: '#7a2630'

solids:
  - { name: control rooms, kind: suites, colour: '#77726b', along: '-14.7,-23.4 14.7,-23.4', depth: 6.5, top: 4.6 }

# The hall's pattern B is lengthwise and A crosswise.
layouts:
  - id: end
    type: concertEnd
    stage: { front: '-23,0', width: 34, depth: 11, deck: 1.8, truss: 14.5 }
    closeBeyond: 100
    floor: &floor
      level: arena
      front: -20.6,0
      bands: [A1..A6, B1..B6, C1..C6, D1..D6]
      rows: 15
      seats: 12
      depth: 0.88
      walkway: 0.9
      numberedThrough: true
  - id: side
    type: concertEnd
    name: 横向き | Crosswise
    stage: { front: '0,11', faces: '0,0', width: 34, depth: 11, deck: 1.8, truss: 14.5 }
    floor: { <<: *floor, front: '0,8.6', bands: [A1..A10, B1..B10] }
  - id: centre
    type: concertCenter
    stage: { front: '7,0', width: 14, depth: 14, deck: 1.6, truss: 17 }
    floor: { <<: *floor, front: '-35,0', bands: [A1..A6, B1..B6, C1..C6, D1..D6, E1..E6] }

anchors:
  - level: stand
    within: 1.5
    seats: { G n39: '0.7,23.8', G n16: '14.1,23.8', H n25: '-15.5,23.8', N n7: '-20.2,-23.8', A n39: '24.9,-23', F n9: '30.6,20.6', J n1: '-35.5,16.8', C n18: '41.7,-6.2', D n9: '42.5,0' }
  - { level: stand, within: 1.5, seats: { A r13 n37: '22.7,-37' } }
  - { level: box, within: 1.5, seats: { n1: '-13.1,-30.5', n9: '-3.9,-30.5', n28: '13.1,-30.5' } }

sources:
  - Rows, numbers, plan and the usual floor, LiveWalker's seat chart, https://www.livewalker.com/
  - Row tables, https://github.com/chiq7/seat-navi
  - Blocks and the boxes, https://xn--gutnkx91i.net/?page_id=1098
  - Stage patterns, https://xn--gutnkx91i.net/?page_id=1049
  - Floor blocks, https://livekiti.com/大阪城ホールアリーナ席座席見え方

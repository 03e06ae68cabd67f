name: 国立代々木競技場 第一体育館 | Yoyogi National Stadium First Gymnasium
reading: こくりつよよぎきょうぎじょうだいいちたいいくかん
aliases:
  [
    代々木第一体育館,
    代々木第1体育館,
    よよぎだいいちたいいくかん,
    代々木第一,
    代々木第1,
    代々木体育館,
    代々木競技場,
    国立代々木屋内総合競技場,
    代々木オリンピックプール,
    Yoyogi National Gymnasium,
    Yoyogi 1st Gymnasium,
  ]
city: 東京・渋谷区 | Shibuya, Tokyo
kind: concert
dataVersion: 1
fingerprints: ['56d781b88bfb']

ticket:
  example: 南スタンド 1階 Dブロック 5列 12番
  gate: '{}口 | {} entrance'
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-10
  note: >-
    スタンドの列と番号は公表席数と1席差で一致します。高さは推定です。アリーナの配置は公演ごとに変わります。
    | The stands' rows and numbers add up to within one seat of the published count. Heights are estimates, and the floor changes with each show.
# The stands alone, without wheelchair spaces or the royal box.
published: { seats: 8636, layout: centre }
# x runs west, toward 渋谷口, and y north.
axes: { x: ahead, y: right }
middle: 0,0

levels:
  arena: アリーナ | Arena
  1f: 1階 | Level 1 | スタンド
  2f: 2階 | Level 2 | スタンド
sides:
  n: 北 | North | 北スタンド
  s: 南 | South | 南スタンド

building:
  rim: -44,42 -24,53 0,57 24,53 44,42 44,-42 24,-53 0,-57 -24,-53 -44,-42
  wallTop: 20.2
  wallColour: '#b3b0a8'
  floorColour: '#8a8781'
  seatColour: '#8d9299'
  roof: { shape: tent, pattern: ribs, eave: 20.2, apex: 30, colour: '#b9bdc2', lineColour: '#70757c', crown: { share: 0.07, colour: '#f4f1e4' } }

# Each side's rows are arcs about a point 85 m beyond the long axis. Letters and numbers run from 原宿口 to
# 渋谷口. Numbers keep their columns, so the short rear rows of A to D start above 1.
stands:
  - &lower
    name: 北1階
    level: 1f
    side: n
    block: A..H, J..L
    edge: about 0,-85 109.7<203.6 /68:42:38:36:35:35:35:36:37:40:72 109.7<156.2
    rows: 1-16
    height: 3
    rise: 0.3
    depth: 0.81
    aisleWidth: 0.7
    align: end x4, centre x3, start x4
    gate: 原宿 x5, 渋谷 x6
    lastRow: 12 x3, 15, 16 x3, 15, 12 x3
    last: 25, - x10
    seats: >-
      25 23 22 20 18 16 14 12 10 7 5 2, 14*4 15 16*7, 14*9 15*3, 13*8 14*7, 12*3 13*9 14*4, 12*4 13*9 14*3,
      12*3 13*9 14*4, 13*8 14*4 5 3 2, 13*4 14*8, 14*5 15*7, 27 25 23 21 20 18 16 14 11 9 7 4
    numbers: { D/13: 10-14, D/14: 12-14, D/15: 13-14 }

  - <<: *lower
    name: 南1階
    side: s
    edge: about 0,85 109.7<-23.8 /72:40:37:36:35:35:35:36:38:42:68 109.7<23.6
    last: 27, - x10
    seats: >-
      27 25 23 22 20 18 16 14 12 9 7 4, 14*5 15*7, 13*4 14*8, 13*9 14*6, 13*12 14*4, 13*13 14*3,
      13*12 14*4, 13*8 14*4 5 3 2, 14*9 15*3, 15*5 16*7, 25 23 22 20 18 16 14 12 10 8 5 2
    omit: { E/1-6: 7-13, F/1-6: 1-13, F/7-10: 4-10, G/1-6: 1-7 } # The royal box.

  - &upper
    name: 北2階
    level: 2f
    side: n
    block: A..H, J..L
    edge: about 0,-85 123.9<204.3 /72:42:39:36:35:36:35:36:38:40:77 123.9<155.6
    rows: 1-19
    height: 10
    rise: 0.42
    depth: 0.81
    aisleWidth: 0.7
    align: end x4, centre x3, start x4
    gate: 原宿 x5, 渋谷 x6
    seatWidth: 0.5, 0.48 x9, 0.5 # A and L each hold an aisle of their own.
    firstRow: 1, (1, 3) x4, 1 x2
    lastRow: 8, 12, 15, 17, 18, 19, 18, 17, 16, 13, 11
    last: 30, - x10
    seats: >-
      30 26 23 21 17 12 8 3, 17*2 18*10, 16*6 17*7, 15*7 16*10, 15*10 16*6, 14*4 15*9 16*6, 15*10 16*6,
      15*8 16*8 12, 16*9 17*3 12 4, 16*4 17*7 16 9, 31 29 27 26 23 21 18 18 17 10 3
    numbers: { B/10: 5-18, B/11: 10-18, B/12: 15-18, C/14: 8-17, C/15: 14-17, D/17: 8-16 }
    omit: { C J/3-5: 6-11, E G/3-5: 5-11 } # The entrances.

  - <<: *upper
    name: 南2階
    side: s
    edge: about 0,85 123.9<-24.4 /77:40:38:36:35:36:35:36:39:42:72 123.9<24.3
    lastRow: 11, 13, 16, 17, 18, 19, 18, 17, 15, 12, 8
    last: '-'
    seats: >-
      30*3 31*8, 16*4 17*9, 16*9 17*5, 15*8 16*9, 15*10 16*6, 14*4 15*9 16*6, 15*10 16*5 15,
      15*7 16*9 8, 16*6 17*4 16 10 4, 17*2 18*7 14 8 4, 30 26 24 21 16 12 8 3
    numbers: { A/2: 2-30, A/3: 5-30, A/4: 7-31, A/5: 9-31, A/6: 11-31, A/7-8: 14-31, A/9: 15-31, A/10: 23-31, A/11: 30-31, B/12: 3-17, B/13: 9-17, C/15: 8-17, C/16: 14-17, D/17: 4-16 }

solids:
  - { name: masts, kind: pillar, colour: '#c2bfb6', at: '-54,0 54,0', width: 6, depth: 1.6, top: 29 }
  - {
      name: main cables,
      kind: pole,
      colour: '#5d6269',
      along: '-53.2,1.2 /10~-14 53.2,1.2',
      depth: 0.5,
      bottom: '28.4, 27.2, 26.2, 25.5, 25.1, 25, 25.1, 25.5, 26.2, 27.2, 28.4',
      top: '28.9, 27.7, 26.7, 26, 25.6, 25.5, 25.6, 26, 26.7, 27.7, 28.9',
      copies: [flip: y],
    }
  - { name: west screen, kind: screen, colour: '#20242c', along: '52.4,-6 52.4,6', bottom: 8, top: 14.5, depth: 0.6 }
  - { name: entrance lobbies, kind: suites, colour: '#a5a29a', along: '54,4 54,26', bottom: 6.5, top: 9.9, depth: 0.5, copies: [flip: x, flip: y, turn: 180] }
  - { name: concourse behind 1階, kind: ground, colour: '#8a8781', along: 'about 0,85 119.3<-24 /12 119.3<24', depth: 4.8, top: 6.2, copies: [flip: y] }
  - { name: slope behind 2階, kind: ground, colour: '#9c9992', along: 'about 0,85 127<-21 /12 127<21', depth: 5, top: 10.9>13.4, copies: [flip: y] }
  - { name: royal box, kind: wall, colour: '#7b5f48', along: '-6,-24.6 6,-24.6', depth: 4.6, top: 3.9>4.8 }

layouts:
  - id: end
    type: concertEnd
    stage: { front: '28,0', width: 30, depth: 13, deck: 1.8, truss: 15 }
    floor: &floor
      level: arena
      front: 24,0
      bands: [A1..A6, B1..B6, C1..C6, D1..D6, E1..E5, F1..F4]
      rows: 14, 14, 12 x3, 7
      seats: 12
      seatWidth: 0.48
      depth: 0.8
      aisleWidth: 1.1
      walkway: 1.4
  - id: centre
    type: concertCenter
    stage: { front: '-7,0', width: 14, depth: 14, deck: 1.6, truss: 16 }
    floor: { <<: *floor, front: '33,0', bands: [A1..A5, B1..B6, C1..C6, D1..D6, E1..E5], rows: 15 }

anchors:
  - level: 1f
    side: n
    within: 1
    seats:
      {
        A n1: '-43.4,16.3',
        B n1: '-31.2,20.6',
        C n1: '-23.4,22.6',
        D n1: '-16.2,23.8',
        E n1: '-9.4,24.5',
        F n1: '-2.7,24.8',
        G n1: '4.1,24.8',
        H n1: '10.7,24.5',
        J n1: '17.5,23.6',
        K n1: '24.5,22.3',
        L n1: '31.9,20.3',
        L n27: '43.7,16',
      }
  - level: 2f
    side: n
    within: 1
    seats:
      {
        A n1: '-50.4,28.3',
        B n1: '-35.7,34.1',
        C n1: '-27.3,38',
        D n1: '-18.6,37.9',
        E n1: '-11,40.3',
        F n1: '-3.2,39.1',
        G n1: '4.5,40.7',
        H n1: '12.1,38.7',
        J n1: '20.2,39.3',
        K n1: '28.1,36.2',
        L n1: '36.4,34',
        L n31: '50.7,28.4',
      }

sources:
  - Floor and building, http://www.jpnsport.go.jp/yoyogi/sisetu/ichitai/tabid/70/Default.aspx
  - Capacity and entrances, https://littlebear.jp/yoyogi/
  - Rows, numbers and plan, LiveWalker's seat chart, https://www.livewalker.com/
  - Row tables, https://github.com/chiq7/seat-navi
  - Stage and floor, https://livekiti.com/代々木第一体育館スタンド席座席表見え方 and https://www.livehis.com/house/house_yoyogi1.html

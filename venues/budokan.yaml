name: 日本武道館 | Nippon Budokan
reading: にっぽんぶどうかん
aliases: [武道館, にほんぶどうかん, ぶどうかん, Budokan]
city: 東京・千代田区 | Chiyoda, Tokyo
kind: concert
dataVersion: 1
fingerprints: [ce83ba2e4a8e]

ticket:
  example: 2階 南東 G列 20番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2025-12
  note: >-
    スタンドの列と番号は公表席数と一致します。高さは±2mほどの推定です。
    | The stands' rows and numbers add up to the published counts. Heights are good to about 2 m.
# 3,199 on 1階, 7,876 above it and 480 standing.
published: { seats: 11555, layout: centre }
middle: 0,0

levels:
  arena: アリーナ | Arena
  1f: 1階 | Level 1 | スタンド
  2f: 2階 | Level 2 | スタンド, 3階
sides:
  s: 南 | South
  se: 南東 | South-east
  e: 東 | East
  ne: 北東 | North-east
  n: 北 | North
  nw: 北西 | North-west
  w: 西 | West
  sw: 南西 | South-west
zones:
  top: 3階 | Level 3
  standing: 立見 | Standing | 立ち見

building:
  wallTop: 24.5
  wallColour: '#a39a88'
  floorColour: '#77736b'
  seatColour: '#5d7a68'
  roof: { shape: cone, pattern: ribs, eave: 24.5, apex: 33, colour: '#b9b2a2', lineColour: '#6d675c', crown: { share: 0.2, colour: '#55524c' } }

# The south side of the octagon, turned to make the other seven. Numbers are fixed columns, so short rows
# start above 1.
stands:
  - name: 1階
    level: 1f
    side: s
    edge: -9.8,-23.7 -6.25,-23.7 0,-23.7 6.25,-23.7 9.8,-23.7
    back: -13.67,-33 -6.25,-33 0,-33 6.25,-33 13.67,-33
    height: 3.5
    rise: 0.34
    depth: 0.825
    seatWidth: 0.45
    aisleWidth: 0.8
    align: end, centre x2, start
    rows: A-H J
    walkway: 0.9
    first: 1..37/12
    seats: 12
    numbers: &lower { A: 7-42, B-C: 6-43, D: 5-44, E: 4-45, F: 3-46, G: 2-47 }
    omit: { G-J: 13-36 } # The mixing room.
    copies:
      - { turn: 45, side: se, omit: {} }
      - { turn: 90, side: e, omit: {} }
      - { turn: 135, side: ne, omit: {}, name: north }
      - { turn: 180, side: n, omit: {}, name: north }
      - { turn: 225, side: nw, omit: {}, name: north, numbers: { <<: *lower, C: 44 } }
      - { turn: 270, side: w, omit: {} }
      - { turn: 315, side: sw, omit: {} }

  - name: 1階 benches
    level: 1f
    side: s
    edge: -13.25,-32.03 -4,-32.03 4,-32.03 13.25,-32.03
    rows: K
    height: 6.6
    rise: 0.34
    seatWidth: 0.45
    aisleWidth: 6.8 0, 0, 0 6.8
    align: start, centre, end
    first: 1, +, +
    seats: 6, -, 6
    copies:
      - { turn: 45, side: se, seats: '10, 14, 10' }
      - { turn: 90, side: e, seats: '6, 14, 6' }
      - { turn: 135, side: ne, seats: '10, 14, 10', name: north }
      - { turn: 180, side: n, seats: '6, 14, 6', name: north }
      - { turn: 225, side: nw, seats: '10, 14, 10', name: north }
      - { turn: 270, side: w, seats: '6, 14, 6' }
      - { turn: 315, side: sw, seats: '10, 14, 10' }

  - name: 2階
    level: 2f
    side: s
    edge: -10.48,-25.3 -4.5,-25.3 4.5,-25.3 10.48,-25.3
    back: -18.64,-45 -4.5,-45 4.5,-45 18.64,-45
    height: 9.5
    rise: 0.5
    depth: 0.78
    thickness: 1
    seatWidth: 0.45
    aisleWidth: 0.9
    align: end, centre, start
    first: 1, 22, 40
    seats: 21, 18, 21
    numbers: { A: 12-49, B: 11-50, C: 10-51, D-E: 9-52, F: 8-53, G: 11-50, H: 10-51, J: 9-52, K-L: 8-53, M: 7-54, N: 8-53, P: 7-54, Q: 6-55, R-S: 5-56, T: 4-57, U: 3-58, V-W: 2-59 }
    omit: { G-M: 26-35 } # The entrance tunnel.
    bands:
      - { rows: A-F, walkway: 0.72 }
      - { rows: G H J-M, walkway: 0.92 }
      - { rows: N P-X, zone: top }
      - { rows: Y, zone: standing }
    copies:
      - { turn: 45, side: se }
      - { turn: 90, side: e, firstRow: B }
      - { turn: 135, side: ne, name: north }
      - { turn: 180, side: n, name: north }
      - { turn: 225, side: nw, name: north }
      - { turn: 270, side: w, firstRow: B }
      - { turn: 315, side: sw }

solids:
  - { name: national flag, kind: flag, colour: '#ffffff', at: '0,0', faces: '0,-10', width: 7.5, depth: 0.05, bottom: 23, top: 28 }
  - { name: LED boards, kind: ribbon, colour: '#ff9d2e', along: '25.7,-5 25.7,5', bottom: 8.7, top: 10, copies: [flip: x] }
  - { name: mixing room, kind: suites, colour: '#7b7568', along: '-6,-28.8 6,-28.8', depth: 4, top: 8.4 }
  - name: wall behind 1階
    kind: wall
    colour: '#a39a88'
    along: about 0,0 35.7<22.5 /8 35.7<382.5
    top: 12.3

layouts:
  - id: end
    type: concertEnd
    stage: { front: '0,12', width: 26, depth: 9, deck: 1.6, truss: 13 }
    close: [north]
    closeBeyond: 110
    floor: &floor
      level: arena
      front: 0,9.9
      bands: [A1..A10, B1..B10, C1..C6]
      rows: 12, 11, 11
      seats: 8
      seatWidth: 0.45
      depth: 0.8
      aisleWidth: 0.9
      walkway: 1.4
  - id: '360'
    type: concert360
    stage: { front: '0,12', width: 22, depth: 9, deck: 1.6, truss: 15 }
    floor: *floor
  - id: centre
    type: concertCenter
    stage: { front: '0,-6.5', width: 13, depth: 13, deck: 1.4, truss: 17 }
    floor: { <<: *floor, front: '0,20.5', bands: [A1..A5, B1..B10, C1..C10, D1..D5], rows: '12, 11, 11, 12' }

anchors:
  - level: 1f
    side: s
    within: 1
    seats: { rA n7: '-9.1,-24.1', rA n13: '-5.6,-24.1', rA n25: '0.6,-24.1', rA n42: '9.1,-24.1', rK n1: '-9.6,-32.5' }
  - level: 2f
    side: s
    within: 1
    seats: { rA n12: '-9.2,-25.7', rA n22: '-3.8,-25.7', rA n49: '9.2,-25.7', rG n25: '-2.5,-31.1', rX n30: '-0.2,-43.7' }
  - { level: 2f, side: n, within: 1, seats: { rX n1: '14.2,43.7' } }

sources:
  - Capacity and floor, https://ticket.co.jp/entx/entertainment/budokan-capa
  - Rows, numbers and plan, LiveWalker's seat chart of 2022-03-20, https://www.livewalker.com/
  - Row tables, https://github.com/chiq7/seat-navi
  - 1階, https://littlebear.jp/nihonbudoukan-1stfloor/
  - 2階, https://livehis.com/house/house_budokan4.html
  - Floor plans, https://livekiti.com/日本武道館アリーナ/

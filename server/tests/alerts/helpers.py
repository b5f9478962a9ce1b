def change_rules(client, **changes):
    client.put("/alerts/rules", json=client.get("/alerts/rules").json | changes)

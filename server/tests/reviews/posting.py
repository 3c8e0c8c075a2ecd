"""Posts reviews and reads ratings through the API."""

CONTENT = {"rating": 4, "accessRating": 5, "text": "Level way in, roomy."}


def post_review(client, headers, target_id, **overrides):
    body = CONTENT | {"targetType": "place", "targetId": str(target_id)} | overrides
    return client.post("/reviews", json=body, headers=headers)


def get_ratings(client, place_id):
    summary = client.get(f"/reviews?targetType=place&targetId={place_id}").json["summary"]
    return summary["ratingCount"], summary["ratingAvg"]
